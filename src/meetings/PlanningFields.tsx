import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import ChoiceChip from 'components/ChoiceChip';
import ControlledTextField from 'components/ControlledTextField';
import FormField from 'components/FormField';
import TouchTarget from 'components/TouchTarget';
import type { MeetingFormInput, MeetingFormOutput } from 'domain/forms';
import { formatDuration } from 'i18n/format';
import { layoutStyles } from 'styles/layoutStyles';

const PLANNED_DURATIONS_SEC = [null, ...[15, 30, 45, 60, 90, 120].map(minutes => minutes * 60)];

type Props = { control: Control<MeetingFormInput, unknown, MeetingFormOutput> };

/** Collapsed unless it has an agenda to show or an error. */
export default function PlanningFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'plannedDurationSec' });
  const { defaultValues, errors } = useFormState({ control });
  const [isOpened, setIsOpened] = useState(
    Boolean(defaultValues?.agenda || defaultValues?.plannedDurationSec),
  );
  const isExpanded = isOpened || errors.agenda !== undefined;
  return (
    <View style={layoutStyles.stack}>
      <TouchTarget
        label={t('meetings.form.planning')}
        aria-expanded={isExpanded}
        style={layoutStyles.row}
        onPress={() => setIsOpened(!isExpanded)}
      >
        <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} tone="primary" />
        <AppText category="calloutStrong" tone="primary" style={layoutStyles.fill}>
          {t('meetings.form.planning')}
        </AppText>
      </TouchTarget>
      {isExpanded && (
        <>
          <FormField label={t('meetings.form.agenda')}>
            <ControlledTextField
              control={control}
              name="agenda"
              label={t('meetings.form.agenda')}
              placeholder={t('meetings.form.agendaPlaceholder')}
              multiline
              onChange={() => setIsOpened(true)}
            />
          </FormField>
          <FormField label={t('meetings.form.plannedLength')}>
            <View
              role="radiogroup"
              aria-label={t('meetings.form.plannedLength')}
              style={layoutStyles.wrappingRow}
            >
              {PLANNED_DURATIONS_SEC.map(durationSec => (
                <ChoiceChip
                  key={durationSec}
                  title={
                    durationSec
                      ? formatDuration(t, durationSec)
                      : t('meetings.form.noPlannedLength')
                  }
                  isSelected={durationSec === field.value}
                  onPress={() => field.onChange(durationSec)}
                />
              ))}
            </View>
          </FormField>
        </>
      )}
    </View>
  );
}
