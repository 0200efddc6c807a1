import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import IconButton from 'components/IconButton';
import { GUTTER } from 'constants/layout';

type Props = { title?: string; children?: ReactNode; onBack?: () => void; onClose?: () => void };

export default function ScreenHeader({ title, children, onBack, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      {title && (
        <AppText role="heading" category="subheading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 7,
  },
  title: { flex: 1, marginLeft: 4 },
});
