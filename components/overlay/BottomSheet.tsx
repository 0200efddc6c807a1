import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DragHandle from 'components/DragHandle';
import DoubleTapGuard from 'components/overlay/DoubleTapGuard';
import { MIN_TOUCH_SIZE, RADIUS, SHEET_TRANSITION_MS } from 'constants/layout';
import useTransitionValue from 'hooks/useTransitionValue';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  isOpen: boolean;
  /** Changes whenever other controls replace the ones on screen. */
  contentKey: string;
  children: ReactNode;
  /** The user asks to close: by backdrop, handle, Android's back button or the escape gesture. */
  onDismiss: () => void;
  /** The closing transition has ended. */
  onClosed: () => void;
};

export default function BottomSheet({
  isOpen,
  contentKey,
  children,
  onDismiss,
  onClosed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const insets = useSafeAreaInsets();
  const openFraction = useTransitionValue(isOpen ? 1 : 0, SHEET_TRANSITION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - openFraction.get()) * 100}%` }],
  }));
  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (!isOpen) {
      const timeout = setTimeout(() => handleClosed(), SHEET_TRANSITION_MS);
      return () => clearTimeout(timeout);
    }
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.appName')}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={[styles.root, !isOpen && styles.closing]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.column}
        >
          <Animated.View
            style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
            onAccessibilityEscape={onDismiss}
          >
            <DragHandle onDragDown={onDismiss} />
            {children}
          </Animated.View>
          <Pressable
            role="button"
            aria-label={t('common.closeSheet')}
            style={[layoutStyles.grow, { minHeight: Math.max(insets.top, MIN_TOUCH_SIZE) }]}
            onPress={onDismiss}
          />
        </KeyboardAvoidingView>
        <DoubleTapGuard key={contentKey} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styleSheet = StyleService.create({
  root: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: 'background-backdrop-color' },
  // The sheet precedes the backdrop button, so that it receives the focus.
  column: { flex: 1, flexDirection: 'column-reverse' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: 'background-basic-color-2',
  },
});
