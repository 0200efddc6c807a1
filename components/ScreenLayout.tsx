import { Layout, StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import Snackbar from 'components/overlay/Snackbar';
import PageGradient, { GRADIENT_HEIGHT } from 'components/PageGradient';
import { GUTTER } from 'constants/layout';
import { layoutStyles } from 'styles/layoutStyles';

const FOOTER_PADDING = 12;

type Props = {
  /** Buttons that stay at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  children: ReactNode;
};

export default function ScreenLayout({ footer, children }: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const insets = useSafeAreaInsets();
  const bottomInset = footer ? Math.max(insets.bottom - FOOTER_PADDING, 0) : 0;
  return (
    <Layout style={layoutStyles.fill}>
      <View aria-hidden style={styles.gradient}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <PageGradient />
        </Svg>
      </View>
      {/* The keyboard covers the bottom inset, so the offset takes it back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={layoutStyles.fill}
      >
        <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
          {children}
          <Snackbar bottomInset={footer ? 0 : insets.bottom} />
        </View>
        {footer && (
          <Layout level="2" style={{ paddingBottom: bottomInset }}>
            <View style={styles.footer}>{footer}</View>
          </Layout>
        )}
      </KeyboardAvoidingView>
    </Layout>
  );
}

const styleSheet = StyleService.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: FOOTER_PADDING,
    borderTopWidth: 1,
    borderColor: 'border-basic-color',
  },
});
