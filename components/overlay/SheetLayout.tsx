import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import FormScrollView from 'components/FormScrollView';
import IconButton from 'components/IconButton';
import { CARD_GAP, SHEET_GUTTER } from 'constants/layout';
import useOverlay from 'hooks/useOverlay';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  title?: string;
  hasCloseButton?: boolean;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

export default function SheetLayout({
  title,
  hasCloseButton = false,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { dismissSheet } = useOverlay();
  return (
    <>
      <FormScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        {title && (
          <View style={styles.header}>
            <AppText role="heading" category="heading" style={layoutStyles.fill}>
              {title}
            </AppText>
            {hasCloseButton && (
              <IconButton
                icon={X}
                label={t('common.close')}
                variant="plain"
                style={styles.closeButton}
                onPress={dismissSheet}
              />
            )}
          </View>
        )}
        {children}
      </FormScrollView>
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: CARD_GAP, paddingHorizontal: SHEET_GUTTER, paddingBottom: 8 },
  footer: { paddingTop: 8, paddingBottom: 12 },
  header: { minHeight: 36, flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
  closeButton: { marginRight: -12 },
});
