import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppText from 'components/AppText';
import ControlledTextField from 'components/ControlledTextField';
import FormField from 'components/FormField';
import { type MeetingFormInput, type MeetingFormOutput, parseParticipants } from 'domain/forms';
import { MAX_PARTICIPANT_COUNT } from 'domain/meeting';
import { layoutStyles } from 'styles/layoutStyles';

type Props = { control: Control<MeetingFormInput, unknown, MeetingFormOutput> };

export default function ParticipantsField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const nameCount = parseParticipants(useWatch({ control, name: 'participants' })).length;
  const counter = (
    <AppText
      category="caption"
      tone={nameCount > MAX_PARTICIPANT_COUNT ? 'danger' : 'hint'}
      style={layoutStyles.tabularText}
    >
      {`${nameCount}/${MAX_PARTICIPANT_COUNT}`}
    </AppText>
  );
  return (
    <FormField label={t('meetings.form.participants')}>
      <ControlledTextField
        control={control}
        name="participants"
        label={t('meetings.form.participants')}
        placeholder={t('meetings.form.participantsPlaceholder')}
        accessory={counter}
        autoCapitalize="words"
        multiline
      />
    </FormField>
  );
}
