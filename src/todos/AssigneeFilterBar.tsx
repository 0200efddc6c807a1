import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import ChoiceChip from 'components/ChoiceChip';
import { GUTTER } from 'constants/layout';
import type { AssigneeFilter } from 'database/todoRepository';

type Props = {
  filters: AssigneeFilter[];
  /** Undefined selects everyone. */
  selectedKey?: string;
  onSelect: (assigneeKey?: string) => void;
};

export default function AssigneeFilterBar({ filters, selectedKey, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const options: Partial<AssigneeFilter>[] = [{ assignee: t('todos.open.everyone') }, ...filters];
  return (
    <View role="radiogroup" aria-label={t('todos.open.filter')}>
      <FlatList
        horizontal
        data={options}
        renderItem={({ item }) => (
          <ChoiceChip
            title={item.assignee ?? t('todos.unassigned')}
            isSelected={item.assigneeKey === selectedKey}
            onPress={() => onSelect(item.assigneeKey)}
          />
        )}
        contentContainerStyle={styles.content}
        showsHorizontalScrollIndicator={false}
        windowSize={5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 6 },
});
