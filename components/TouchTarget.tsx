import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from 'constants/layout';

type Props = Omit<PressableProps, 'style'> & {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a minimum size, and pressed and disabled states. */
export default function TouchTarget({
  label,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
