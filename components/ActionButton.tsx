import { Spinner, StyleService, useStyleSheet } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import TouchTarget from 'components/TouchTarget';
import { RADIUS } from 'constants/layout';
import { layoutStyles } from 'styles/layoutStyles';

const TONES_BY_VARIANT = {
  primary: 'control',
  secondary: 'basic',
  inverse: 'inverse',
  danger: 'danger',
} as const;

export type ActionButtonProps = {
  title: string;
  /** The accessibility label, if `title` is too short to stand alone. */
  label?: string;
  variant?: keyof typeof TONES_BY_VARIANT;
  icon?: LucideIcon;
  /** Disables the button, and replaces its icon with a spinner. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export default function ActionButton({
  title,
  label = title,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  onPress,
}: ActionButtonProps): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const tone = TONES_BY_VARIANT[variant];
  return (
    <TouchTarget
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, styles[variant], style]}
      onPress={() => onPress()}
    >
      {icon && (isBusy ? <Spinner status={tone} /> : <AppIcon icon={icon} tone={tone} />)}
      <AppText
        category="bodyStrong"
        tone={tone}
        style={[layoutStyles.shrink, layoutStyles.centeredText]}
      >
        {title}
      </AppText>
    </TouchTarget>
  );
}

const styleSheet = StyleService.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  primary: { backgroundColor: 'color-primary-default', borderColor: 'color-primary-default' },
  secondary: { backgroundColor: 'background-basic-color-2', borderColor: 'border-basic-color' },
  inverse: { backgroundColor: 'background-inverse-color', borderColor: 'background-inverse-color' },
  danger: { backgroundColor: 'background-basic-color-2', borderColor: 'border-basic-color' },
});
