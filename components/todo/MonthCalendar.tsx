import { StyleService, useStyleSheet } from '@ui-kitten/components';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from 'components/AppText';
import IconButton from 'components/IconButton';
import LinkButton from 'components/LinkButton';
import TouchTarget from 'components/TouchTarget';
import { RADIUS } from 'constants/layout';
import { addDays, type CalendarDate, getIsoWeekday, getMonthStart } from 'domain/calendarDate';
import { formatDate, formatDayWithYear } from 'i18n/format';
import { layoutStyles } from 'styles/layoutStyles';

const WEEK_LENGTH = 7;
const WEEK_COUNT = 6;
/** Seven columns cannot wrap, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.5;

type Props = {
  value: CalendarDate | null;
  today: CalendarDate;
  /** Also called with the unchanged `value` when the user goes back. */
  onSelect: (date: CalendarDate | null) => void;
};

/** Weeks start on Sunday, as printed calendars in Japan and the US do. */
function listGridDates(monthStart: CalendarDate): CalendarDate[] {
  const leadingDayCount = getIsoWeekday(monthStart) % WEEK_LENGTH;
  return Array.from({ length: WEEK_COUNT * WEEK_LENGTH }, (_, index) =>
    addDays(monthStart, index - leadingDayCount),
  );
}

/** UI Kitten's Calendar has no way to give its day cells a role, a label or a state. */
export default function MonthCalendar({ value, today, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));
  const dates = listGridDates(monthStart);
  const monthTitle = formatDate(t, monthStart, 'month');
  return (
    <View>
      <View style={layoutStyles.row}>
        <AppText role="heading" category="subheading" style={layoutStyles.fill}>
          {monthTitle}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('todos.form.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('todos.form.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View role="radiogroup" aria-label={monthTitle} style={styles.grid}>
        {dates.slice(0, WEEK_LENGTH).map(date => (
          <AppText
            key={date}
            aria-hidden
            category="captionStrong"
            tone="hint"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(t, date, 'weekdayInitial')}
          </AppText>
        ))}
        {dates.map(date => {
          const unselectedTone = getMonthStart(date) === monthStart ? 'basic' : 'hint';
          return (
            <TouchTarget
              key={date}
              role="radio"
              label={formatDayWithYear(t, date, 'weekdayDay')}
              aria-checked={date === value}
              style={styles.cell}
              onPress={() => onSelect(date)}
            >
              <View
                style={[
                  styles.day,
                  date === today && styles.today,
                  date === value && styles.selected,
                ]}
              >
                <AppText
                  category={unselectedTone === 'basic' ? 'calloutStrong' : 'callout'}
                  tone={date === value ? 'control' : unselectedTone}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {moment.utc(date).date()}
                </AppText>
              </View>
            </TouchTarget>
          );
        })}
      </View>
      <View style={styles.actions}>
        <LinkButton icon={ChevronLeft} title={t('common.back')} onPress={() => onSelect(value)} />
        {value && <LinkButton title={t('todos.form.removeDate')} onPress={() => onSelect(null)} />}
      </View>
    </View>
  );
}

const styleSheet = StyleService.create({
  // The negative margin keeps seven 44-point columns on a 320-point screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -15 },
  weekday: { width: '14.28%', paddingVertical: 6, textAlign: 'center' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  day: {
    minWidth: 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1.5, borderColor: 'color-primary-default' },
  selected: { backgroundColor: 'color-primary-default' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
