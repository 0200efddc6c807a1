import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import ListRow from 'components/ListRow';
import MenuSheet from 'components/overlay/MenuSheet';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import useOverlay from 'hooks/useOverlay';
import { layoutStyles } from 'styles/layoutStyles';

type Props<Value> = {
  icon: LucideIcon;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  describeValue: (value: Value) => { title: string; description?: string; icon?: LucideIcon };
  onChange: (value: Value) => void;
};

export default function PickerRow<Value>({
  icon,
  title,
  values,
  selectedValue,
  describeValue,
  onChange,
}: Props<Value>): ReactElement {
  const { openSheet } = useOverlay();
  const isCompact = useIsCompactScreen();
  const selectedTitle = describeValue(selectedValue).title;
  const items = values.map(value => ({
    ...describeValue(value),
    isChecked: value === selectedValue,
    onPress: () => onChange(value),
  }));
  const selection = (
    <View style={styles.selection}>
      {!isCompact && (
        <AppText category="callout" tone="hint" style={layoutStyles.shrink}>
          {selectedTitle}
        </AppText>
      )}
      <AppIcon icon={ChevronRight} tone="hint" />
    </View>
  );
  return (
    <ListRow
      icon={icon}
      title={title}
      label={`${title}: ${selectedTitle}`}
      description={isCompact ? selectedTitle : undefined}
      accessory={selection}
      onPress={() => openSheet(<MenuSheet title={title} items={items} />)}
    />
  );
}

const styles = StyleSheet.create({
  selection: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 4 },
});
