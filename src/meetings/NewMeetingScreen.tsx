import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from 'components/ActionButton';
import ControlledTextField from 'components/ControlledTextField';
import FormField from 'components/FormField';
import FormScrollView from 'components/FormScrollView';
import NoticeBanner from 'components/NoticeBanner';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import SegmentedControl from 'components/SegmentedControl';
import { meetingFormSchema } from 'domain/forms';
import { GRANULARITIES, LANGUAGES } from 'domain/meeting';
import useDraftGuard from 'hooks/useDraftGuard';
import useQuery from 'hooks/useQuery';
import { useToday } from 'hooks/useRuntime';
import { formatDayWithYear } from 'i18n/format';
import type { ScreenProps } from 'navigation/types';
import MeetingTypePicker from 'src/meetings/MeetingTypePicker';
import ParticipantsField from 'src/meetings/ParticipantsField';
import PlanningFields from 'src/meetings/PlanningFields';
import useMeetingStart from 'src/meetings/useMeetingStart';
import { settingsQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

export default function NewMeetingScreen({ route }: ScreenProps<'NewMeeting'>): ReactElement {
  const { previousMeeting, agenda = [] } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const getDefaultTitle = (day: string): string =>
    t('meetings.form.defaultTitle', { date: formatDayWithYear(t, day, 'day') });
  const hasCustomTitle =
    previousMeeting && previousMeeting.title !== getDefaultTitle(previousMeeting.referenceDate);
  const settings = useQuery(settingsQuery, null);
  const { isStarting, requestStart } = useMeetingStart();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(meetingFormSchema),
    defaultValues: {
      title: hasCustomTitle ? previousMeeting.title : getDefaultTitle(today),
      type: previousMeeting?.type ?? settings.defaultType,
      granularity: previousMeeting?.granularity ?? settings.defaultGranularity,
      language: previousMeeting?.language ?? settings.language,
      participants: previousMeeting?.participants.join(t('format.listSeparator')) ?? '',
      agenda: agenda.join('\n'),
      plannedDurationSec: previousMeeting?.plannedDurationSec ?? null,
    },
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: granularityField } = useController({ control, name: 'granularity' });
  const { field: languageField } = useController({ control, name: 'language' });
  const { dirtyFields } = formState;
  useDraftGuard(Boolean(dirtyFields.title || dirtyFields.participants || dirtyFields.agenda));

  const submitForm = handleSubmit(values =>
    requestStart({ ...values, seriesId: previousMeeting?.seriesId }),
  );

  return (
    <ScreenLayout
      footer={
        <ActionButton
          icon={Mic}
          title={t('meetings.form.start')}
          isBusy={isStarting}
          style={layoutStyles.fill}
          onPress={submitForm}
        />
      }
    >
      <ScreenHeader title={t('meetings.new')} onClose={navigation.goBack} />
      <FormScrollView contentContainerStyle={[layoutStyles.scrollContent, styles.form]}>
        {previousMeeting && (
          <NoticeBanner
            tone="primary"
            icon={CornerDownRight}
            title={t('meetings.form.followUp')}
            body={t('meetings.form.followUpBody')}
          />
        )}
        <FormField label={t('meetings.form.title')}>
          <ControlledTextField
            control={control}
            name="title"
            label={t('meetings.form.title')}
            isClearable
            enterKeyHint="done"
          />
        </FormField>
        <MeetingTypePicker value={typeField.value} onChange={typeField.onChange} />
        <FormField
          label={t('meetings.form.granularity')}
          hint={t(`meetings.granularityHint.${granularityField.value}`)}
        >
          <SegmentedControl
            label={t('meetings.form.granularity')}
            options={GRANULARITIES.map(value => ({
              value,
              title: t(`meetings.granularity.${value}`),
            }))}
            selectedValue={granularityField.value}
            onChange={granularityField.onChange}
          />
        </FormField>
        <ParticipantsField control={control} />
        <FormField label={t('meetings.form.language')}>
          <SegmentedControl
            label={t('meetings.form.language')}
            options={LANGUAGES.map(value => ({ value, title: t(`meetings.language.${value}`) }))}
            selectedValue={languageField.value}
            onChange={languageField.onChange}
          />
        </FormField>
        <PlanningFields control={control} />
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, paddingTop: 6 },
});
