import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import CompletionRing from 'components/CompletionRing';
import RowDivider from 'components/RowDivider';
import SectionPanel from 'components/SectionPanel';
import type { CalendarDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import { calculateProgress, formatProgress, getCompletionRate } from 'domain/progress';
import { isOverdue, type Todo } from 'domain/todo';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import { formatDuration } from 'i18n/format';
import { layoutStyles } from 'styles/layoutStyles';

type Props = { meeting: Meeting; todos: Todo[]; today: CalendarDate };

export default function SummaryStatistics({ meeting, todos, today }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const progress = calculateProgress(todos);
  const rate = getCompletionRate(progress);
  const overdueCount = todos.filter(todo => isOverdue(todo, today)).length;
  const statistics = [
    { label: t('summary.total'), value: progress.totalCount },
    { label: t('summary.completed'), value: progress.doneCount },
    { label: t('summary.overdue'), value: overdueCount, isWarning: overdueCount > 0 },
    { label: t('summary.duration'), value: formatDuration(t, meeting.durationSec) },
  ];
  return (
    <SectionPanel style={styles.panel}>
      <View style={styles.progress}>
        <CompletionRing rate={rate} size={84}>
          {progress.doneCount > 0 && (
            <AppIcon icon={Check} tone={rate === 100 ? 'success' : 'primary'} size={30} />
          )}
        </CompletionRing>
        <View style={layoutStyles.fill}>
          <AppText category={isCompact ? 'heading' : 'title'} style={layoutStyles.tabularText}>
            {formatProgress(progress)}
          </AppText>
          <AppText category="callout" tone="hint" numberOfLines={3}>
            {meeting.title}
          </AppText>
        </View>
      </View>
      <RowDivider />
      <View style={styles.statistics}>
        {statistics.map(({ label, value, isWarning }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.statistic}
          >
            <AppText
              category="heading"
              tone={isWarning ? 'danger' : 'basic'}
              style={layoutStyles.tabularText}
            >
              {value}
            </AppText>
            <AppText category="caption" tone="hint">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14, marginTop: 5 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 18 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  statistic: { flexGrow: 1, alignItems: 'center' },
});
