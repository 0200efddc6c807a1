import { Layout } from '@ui-kitten/components';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import ActionButton from 'components/ActionButton';
import PlaceholderView from 'components/PlaceholderView';
import { layoutStyles } from 'styles/layoutStyles';

export type FatalErrorKind = 'cannotOpen' | 'newerSchema' | 'unexpected';

export default function FatalErrorView({
  kind,
  onRetry,
}: {
  kind: FatalErrorKind;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Layout style={layoutStyles.fill}>
      <SafeAreaView style={layoutStyles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <PlaceholderView
            variant="panel"
            illustration="failure"
            title={t(`common.fatal.${kind}.title`)}
            body={t(`common.fatal.${kind}.body`)}
          />
          <ActionButton icon={RefreshCw} title={t('common.tryAgain')} onPress={onRetry} />
        </ScrollView>
      </SafeAreaView>
    </Layout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: 28 },
});
