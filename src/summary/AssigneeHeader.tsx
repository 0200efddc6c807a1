import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from 'components/AppText';
import { RADIUS } from 'constants/layout';
import type { AssigneeGroup } from 'domain/grouping';
import { calculateProgress } from 'domain/progress';
import { truncateText } from 'domain/text';
import { layoutStyles } from 'styles/layoutStyles';

export default function AssigneeHeader({ assignee, todos }: AssigneeGroup): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const { doneCount, totalCount } = calculateProgress(todos);
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <View aria-hidden style={styles.avatar}>
        <AppText category="captionStrong" tone="inverse" allowFontScaling={false}>
          {truncateText(assignee ?? '?', 1).toUpperCase()}
        </AppText>
      </View>
      <AppText role="heading" category="subheading" style={layoutStyles.fill}>
        {assignee ?? t('todos.unassigned')}
      </AppText>
      <AppText category="captionMedium" tone="hint" style={layoutStyles.tabularText}>
        {`${doneCount}/${totalCount}`}
      </AppText>
    </View>
  );
}

const styleSheet = StyleService.create({
  header: { paddingHorizontal: 4, paddingTop: 17, paddingBottom: 10 },
  avatar: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: 'background-inverse-color',
  },
});
