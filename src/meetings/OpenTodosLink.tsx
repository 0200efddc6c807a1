import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import SectionPanel from 'components/SectionPanel';
import TouchTarget from 'components/TouchTarget';
import { SECTION_ICONS } from 'constants/icons';
import useQuery from 'hooks/useQuery';
import { useToday } from 'hooks/useRuntime';
import IconTile from 'src/meetings/IconTile';
import { openTodoCountsQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

export default function OpenTodosLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { openCount, overdueCount, dueTodayCount } = useQuery(openTodoCountsQuery, {
    today: useToday(),
  });
  const title =
    openCount > 0 ? t('todos.open.count', { count: openCount }) : t('todos.open.emptyTitle');
  const overdueText = t('todos.open.overdueCount', { total: overdueCount });
  const dueTodayText = t('todos.open.dueTodayCount', { total: dueTodayCount });
  return (
    <TouchTarget label={[title, overdueText, dueTodayText].join(', ')} onPress={onPress}>
      <SectionPanel style={styles.panel}>
        <IconTile icon={SECTION_ICONS.todos} tone="primary" />
        <View style={layoutStyles.fill}>
          <AppText category="subheading">{title}</AppText>
          <AppText category="caption" tone="hint">
            {overdueCount > 0 ? (
              <AppText category="captionStrong" tone="danger">
                {overdueText}
              </AppText>
            ) : (
              overdueText
            )}
            {` · ${dueTodayText}`}
          </AppText>
        </View>
        <AppIcon icon={ChevronRight} tone="hint" />
      </SectionPanel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 5 },
});
