import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import FormField from 'components/FormField';
import TouchTarget from 'components/TouchTarget';
import { MEETING_TYPE_ICONS } from 'constants/icons';
import { RADIUS } from 'constants/layout';
import { MEETING_TYPES, type MeetingType } from 'domain/meeting';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import { layoutStyles } from 'styles/layoutStyles';

type Props = { value: MeetingType; onChange: (type: MeetingType) => void };

export default function MeetingTypePicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const isCompact = useIsCompactScreen();
  return (
    <FormField label={t('meetings.form.type')} hint={t(`meetings.typeHint.${value}`)}>
      <View role="radiogroup" aria-label={t('meetings.form.type')} style={styles.grid}>
        {MEETING_TYPES.map(type => {
          const isSelected = type === value;
          const tone = isSelected ? 'primary' : 'basic';
          return (
            <TouchTarget
              key={type}
              role="radio"
              label={t(`meetings.type.${type}`)}
              aria-checked={isSelected}
              style={[styles.tile, isCompact && styles.wideTile, isSelected && styles.selected]}
              onPress={() => onChange(type)}
            >
              <AppIcon icon={MEETING_TYPE_ICONS[type]} tone={tone} size={22} />
              <AppText
                category={isSelected ? 'captionStrong' : 'captionMedium'}
                tone={tone}
                style={layoutStyles.centeredText}
              >
                {t(`meetings.type.${type}`)}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </FormField>
  );
}

const styleSheet = StyleService.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 1,
    paddingVertical: 12,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
  wideTile: { flexBasis: '45%' },
  selected: {
    paddingHorizontal: 0,
    paddingVertical: 11,
    borderWidth: 2,
    borderColor: 'color-primary-default',
  },
});
