import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from 'components/AppText';
import LinkButton from 'components/LinkButton';
import RowDivider from 'components/RowDivider';
import UtteranceRow from 'components/UtteranceRow';
import { SECTION_ICONS } from 'constants/icons';
import type { Todo } from 'domain/todo';
import type { Utterance } from 'domain/utterance';
import { formatDuration } from 'i18n/format';
import { layoutStyles } from 'styles/layoutStyles';

const MIN_DISPLAYED_GAP_SEC = 180;

type Props = {
  utterance: Utterance;
  previousUtterance?: Utterance;
  /** The TODOs whose source is `utterance`. */
  todos: Todo[];
  searchTerms: string[];
  isSelected: boolean;
  onPress: (utterance: Utterance) => void;
  onOpenTodo: (todo: Todo) => void;
};

export default function TranscriptEntry({
  utterance,
  previousUtterance = utterance,
  todos,
  searchTerms,
  isSelected,
  onPress,
  onOpenTodo,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const gapSec = (Date.parse(utterance.spokenAt) - Date.parse(previousUtterance.spokenAt)) / 1000;
  return (
    <>
      {gapSec >= MIN_DISPLAYED_GAP_SEC && (
        <View style={[layoutStyles.row, styles.gap]}>
          <RowDivider style={layoutStyles.fill} />
          <AppText category="caption" tone="hint">
            {t('transcript.gap', { duration: formatDuration(t, gapSec) })}
          </AppText>
          <RowDivider style={layoutStyles.fill} />
        </View>
      )}
      <View style={isSelected && styles.selected}>
        <UtteranceRow utterance={utterance} searchTerms={searchTerms} onPress={onPress} />
        {todos.length > 0 && (
          <View style={styles.todoLinks}>
            {todos.map(todo => (
              <LinkButton
                key={todo.id}
                icon={SECTION_ICONS.todos}
                title={todo.text}
                isSmall
                onPress={() => onOpenTodo(todo)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styleSheet = StyleService.create({
  gap: { paddingVertical: 8 },
  selected: {
    marginHorizontal: -8,
    marginVertical: 6,
    paddingHorizontal: 8,
    borderRadius: 12,
    backgroundColor: 'background-primary-color',
  },
  todoLinks: { marginTop: -16, marginLeft: 50 },
});
