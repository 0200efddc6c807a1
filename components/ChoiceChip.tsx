import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import TouchTarget from 'components/TouchTarget';
import { layoutStyles } from 'styles/layoutStyles';

type Props = { title: string; isSelected: boolean; icon?: LucideIcon; onPress: () => void };

export default function ChoiceChip({ title, isSelected, icon, onPress }: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const tone = isSelected ? 'inverse' : 'basic';
  return (
    <TouchTarget
      role="radio"
      label={title}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <AppIcon icon={icon} tone={tone} size={16} />}
        <AppText
          category={isSelected ? 'calloutStrong' : 'calloutMedium'}
          tone={tone}
          style={layoutStyles.shrink}
        >
          {title}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styleSheet = StyleService.create({
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
  selected: {
    borderColor: 'background-inverse-color',
    backgroundColor: 'background-inverse-color',
  },
});
