import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import ListRow, { type ListRowProps } from 'components/ListRow';
import SheetLayout from 'components/overlay/SheetLayout';
import RowDivider from 'components/RowDivider';
import useOverlay from 'hooks/useOverlay';

/** An item with `isChecked` is an option of a picker. */
export type MenuItem = ListRowProps & { onPress: () => void };

type Props = { title: string; items: MenuItem[]; children?: ReactNode };

/** Each item closes the sheet before it runs. */
export default function MenuSheet({ title, items, children }: Props): ReactElement {
  const { closeSheet } = useOverlay();
  return (
    <SheetLayout title={title} hasCloseButton>
      {children}
      <View>
        {items.map((item, index) => (
          <Fragment key={item.title}>
            {index > 0 && <RowDivider />}
            <ListRow
              {...item}
              role={item.isChecked === undefined ? 'button' : 'radio'}
              accessory={item.isChecked && <AppIcon icon={Check} tone="primary" />}
              onPress={() => {
                closeSheet();
                item.onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </SheetLayout>
  );
}
