import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import PanelRow from 'components/PanelRow';
import useEdgeToEdgeContentStyle from 'hooks/useEdgeToEdgeContentStyle';

export type PanelSection = {
  key: string;
  header: ReactElement;
  /** Each row needs a key that is unique within the section. */
  rows: ReactElement[];
};

type ListItem = { key: string; type: 'header' | 'row'; element: ReactElement };

type Props = {
  sections: PanelSection[];
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
};

function toListItems({ key, header, rows }: PanelSection): ListItem[] {
  const rowItems = rows.map((row, index): ListItem => ({
    key: `${key}/${row.key}`,
    type: 'row',
    element: (
      <PanelRow isFirst={index === 0} isLast={index === rows.length - 1}>
        {row}
      </PanelRow>
    ),
  }));
  return [{ key, type: 'header', element: header }, ...rowItems];
}

/** A virtualized list of titled panels. */
export default function PanelList({ sections, header, footer, onEndReached }: Props): ReactElement {
  const contentStyle = useEdgeToEdgeContentStyle();
  return (
    <FlashList
      data={sections.flatMap(toListItems)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => item.element}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
    />
  );
}
