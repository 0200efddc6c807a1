import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChoiceChip from 'components/ChoiceChip';
import FormField from 'components/FormField';
import { addDays, type CalendarDate, getComingWeekday } from 'domain/calendarDate';
import { formatDay } from 'i18n/format';
import { layoutStyles } from 'styles/layoutStyles';

const ISO_FRIDAY = 5;

type Props = {
  value: CalendarDate | null;
  today: CalendarDate;
  dueText?: string | null;
  onChange: (date: CalendarDate | null) => void;
  onOpenCalendar: () => void;
};

/** Pressing the selected shortcut clears the date. */
export default function DueDateField({
  value,
  today,
  dueText,
  onChange,
  onOpenCalendar,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tomorrow = addDays(today, 1);
  const friday = getComingWeekday(today, ISO_FRIDAY);
  const shortcuts = [
    { title: t('todos.form.today'), date: today },
    { title: t('todos.form.tomorrow'), date: tomorrow },
    ...(friday > tomorrow ? [{ title: t('todos.form.friday'), date: friday }] : []),
  ];
  const otherDate = shortcuts.some(({ date }) => date === value) ? null : value;
  return (
    <FormField
      label={dueText ? t('todos.form.dueDateHeard', { phrase: dueText }) : t('todos.form.dueDate')}
    >
      <View role="radiogroup" aria-label={t('todos.form.dueDate')} style={layoutStyles.wrappingRow}>
        {shortcuts.map(({ title, date }) => (
          <ChoiceChip
            key={date}
            title={title}
            isSelected={date === value}
            onPress={() => onChange(date === value ? null : date)}
          />
        ))}
        <ChoiceChip
          icon={Calendar}
          title={otherDate ? formatDay(t, otherDate, 'weekdayDay', today) : t('todos.form.pick')}
          isSelected={otherDate !== null}
          onPress={onOpenCalendar}
        />
      </View>
    </FormField>
  );
}
