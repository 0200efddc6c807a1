import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChoiceChip from 'components/ChoiceChip';
import ControlledTextField from 'components/ControlledTextField';
import FormField from 'components/FormField';
import type { TodoFormInput, TodoFormOutput } from 'domain/forms';
import { layoutStyles } from 'styles/layoutStyles';

const COLLAPSED_NAME_COUNT = 5;

type Props = { control: Control<TodoFormInput, unknown, TodoFormOutput>; names: string[] };

/** Pressing the selected name clears the assignee. */
export default function AssigneeField({ control, names }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'assignee' });
  const [isTypingName, setIsTypingName] = useState(false);
  const [visibleNames, setVisibleNames] = useState(
    names.filter((name, index) => index < COLLAPSED_NAME_COUNT || name === field.value),
  );
  const hiddenCount = names.length - visibleNames.length;

  function toggleName(name: string): void {
    field.onChange(name === field.value && !isTypingName ? '' : name);
    setIsTypingName(false);
  }

  function startTypingName(): void {
    if (!isTypingName) {
      field.onChange('');
      setIsTypingName(true);
    }
  }

  return (
    <FormField label={t('todos.form.assignee')}>
      <View
        role="radiogroup"
        aria-label={t('todos.form.assignee')}
        style={layoutStyles.wrappingRow}
      >
        {visibleNames.map(name => (
          <ChoiceChip
            key={name}
            title={name}
            isSelected={!isTypingName && name === field.value}
            onPress={() => toggleName(name)}
          />
        ))}
        {hiddenCount > 0 && (
          <ChoiceChip
            icon={ChevronDown}
            title={t('todos.form.moreAssignees', { total: hiddenCount })}
            isSelected={false}
            onPress={() => setVisibleNames(names)}
          />
        )}
        <ChoiceChip
          icon={Plus}
          title={t('todos.form.otherAssignee')}
          isSelected={isTypingName}
          onPress={startTypingName}
        />
      </View>
      {(isTypingName || fieldState.invalid) && (
        <ControlledTextField
          control={control}
          name="assignee"
          label={t('todos.form.assigneeName')}
          placeholder={t('todos.form.assigneeName')}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="done"
        />
      )}
    </FormField>
  );
}
