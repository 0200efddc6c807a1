import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import TouchTarget from 'components/TouchTarget';
import type { Tone } from 'constants/theme/themes';
import { layoutStyles } from 'styles/layoutStyles';

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  accessory?: ReactNode;
  /** The accessibility label, if it says more than `title`. */
  label?: string;
  role?: Role;
  isChecked?: boolean;
  onPress?: () => void;
};

/** A row of a panel or a menu. Without `onPress` it is plain text. */
export default function ListRow({
  title,
  description,
  icon,
  tone,
  accessory,
  label = title,
  role,
  isChecked,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <AppIcon icon={icon} tone={tone} />}
      <View style={layoutStyles.fill}>
        <AppText category={onPress ? 'bodyMedium' : 'calloutMedium'} tone={tone}>
          {title}
        </AppText>
        {description && (
          <AppText category="caption" tone="hint">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <TouchTarget
      label={label}
      accessibilityHint={description}
      role={role}
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onPress()}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
});
