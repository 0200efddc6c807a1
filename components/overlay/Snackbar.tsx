import { useIsFocused } from '@react-navigation/native';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from 'components/AppText';
import LinkButton from 'components/LinkButton';
import { SnackbarContext } from 'components/overlay/overlayContext';
import { GUTTER, RADIUS } from 'constants/layout';
import useAnnouncement from 'hooks/useAnnouncement';
import useOverlay from 'hooks/useOverlay';

/** Each screen has one above its footer. Only that of the focused screen shows the message. */
export default function Snackbar({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const { popSnackbar } = useOverlay();
  const currentMessage = useContext(SnackbarContext);
  const message = useIsFocused() ? currentMessage : null;
  useAnnouncement(message?.text);

  function handleUndo(): void {
    popSnackbar();
    message?.onUndo?.();
  }

  return (
    message && (
      <View role="status" style={[styles.snackbar, { marginBottom: bottomInset }]}>
        <AppText category="callout" tone="inverse" style={styles.text}>
          {message.text}
        </AppText>
        {message.onUndo && (
          <LinkButton title={t('common.undo')} tone="inverseLink" onPress={handleUndo} />
        )}
      </View>
    )
  );
}

const styleSheet = StyleService.create({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    borderRadius: RADIUS.input,
    backgroundColor: 'background-inverse-color',
  },
  text: { flex: 1, paddingVertical: 15 },
});
