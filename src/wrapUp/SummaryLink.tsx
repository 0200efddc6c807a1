import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import CompletionRing from 'components/CompletionRing';
import SectionPanel from 'components/SectionPanel';
import TouchTarget from 'components/TouchTarget';
import { calculateProgress, formatProgress, getCompletionRate } from 'domain/progress';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import useQuery from 'hooks/useQuery';
import { todosQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

export default function SummaryLink({
  meetingId,
  onPress,
}: {
  meetingId: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const progress = calculateProgress(useQuery(todosQuery, { meetingId }));
  const isCompact = useIsCompactScreen();
  return (
    <TouchTarget label={`${t('summary.title')}, ${formatProgress(progress)}`} onPress={onPress}>
      <SectionPanel style={styles.panel}>
        <CompletionRing rate={getCompletionRate(progress)} size={44} />
        <View style={styles.texts}>
          <AppText category="subheading" style={layoutStyles.tabularText}>
            {formatProgress(progress)}
          </AppText>
          <AppText category="caption" tone="hint">
            {t(progress.totalCount > 0 ? 'wrapUp.todosCompleted' : 'wrapUp.noTodos')}
          </AppText>
        </View>
        {!isCompact && (
          <AppText category="callout" tone="hint">
            {t('summary.title')}
          </AppText>
        )}
        <AppIcon icon={ChevronRight} tone="hint" />
      </SectionPanel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: { flex: 1, marginLeft: 8 },
});
