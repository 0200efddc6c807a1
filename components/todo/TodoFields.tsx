import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import ControlledTextField from 'components/ControlledTextField';
import QuoteBlock from 'components/QuoteBlock';
import AssigneeField from 'components/todo/AssigneeField';
import DueDateField from 'components/todo/DueDateField';
import MonthCalendar from 'components/todo/MonthCalendar';
import type { TodoEditorModel } from 'components/todo/todoEditorModel';
import TouchTarget from 'components/TouchTarget';
import type { CalendarDate } from 'domain/calendarDate';
import type { TodoFormInput, TodoFormOutput } from 'domain/forms';
import type { Utterance } from 'domain/utterance';
import { formatDate } from 'i18n/format';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  control: Control<TodoFormInput, unknown, TodoFormOutput>;
  model: TodoEditorModel;
  children?: ReactNode;
};

function SourceLink({
  source,
  onPress,
}: {
  source: Utterance;
  onPress: (source: Utterance) => void;
}): ReactElement {
  const { t } = useTranslation();
  const linkText = t('todos.form.showInTranscript', {
    time: formatDate(t, source.spokenAt, 'time'),
  });
  return (
    <TouchTarget label={`${source.text} ${linkText}`} onPress={() => onPress(source)}>
      <QuoteBlock text={source.text} linkText={linkText} />
    </TouchTarget>
  );
}

/** The one TODO form. While the calendar is open it takes the place of the fields. */
export default function TodoFields({ control, model, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: dueDateField, formState } = useController({ control, name: 'dueDate' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  // A submit can fail with an error in a field that the calendar hides.
  useEffect(() => setIsCalendarOpen(false), [formState.submitCount]);

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDate(date: CalendarDate | null): void {
    dueDateField.onChange(date);
    setIsCalendarOpen(false);
  }

  return (
    <>
      <View style={isCalendarOpen ? layoutStyles.hidden : layoutStyles.stack}>
        <ControlledTextField
          control={control}
          name="text"
          label={t('todos.form.text')}
          placeholder={t('todos.form.textPlaceholder')}
          autoFocus={model.defaultValues.text === ''}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <AssigneeField control={control} names={model.assigneeNames} />
        <DueDateField
          value={dueDateField.value}
          today={model.today}
          dueText={model.dueText}
          onChange={dueDateField.onChange}
          onOpenCalendar={openCalendar}
        />
        {model.source && <SourceLink source={model.source} onPress={model.onOpenSource} />}
        {children}
      </View>
      {isCalendarOpen && (
        <MonthCalendar value={dueDateField.value} today={model.today} onSelect={selectDate} />
      )}
    </>
  );
}
