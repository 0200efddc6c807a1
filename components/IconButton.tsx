import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import AppIcon from 'components/AppIcon';
import TouchTarget from 'components/TouchTarget';
import { RADIUS } from 'constants/layout';
import type { Tone } from 'constants/theme/themes';

type Props = {
  icon: LucideIcon;
  label: string;
  variant?: 'circle' | 'plain';
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export default function IconButton({
  icon,
  label,
  variant = 'circle',
  tone,
  style,
  onPress,
}: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <TouchTarget
      label={label}
      style={[styles.button, variant === 'circle' && styles.circle, style]}
      onPress={() => onPress()}
    >
      <AppIcon icon={icon} tone={tone} />
    </TouchTarget>
  );
}

const styleSheet = StyleService.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
});
