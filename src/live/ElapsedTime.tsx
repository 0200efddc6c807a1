import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from 'components/AppText';
import { isNearPlannedEnd, type Meeting } from 'domain/meeting';
import { formatTimer } from 'i18n/format';
import useElapsedSec from 'src/live/useElapsedSec';
import { layoutStyles } from 'styles/layoutStyles';

export default function ElapsedTime({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const elapsedSec = useElapsedSec(meeting);
  const time = formatTimer(elapsedSec);
  return (
    <AppText
      role="timer"
      aria-label={t('live.elapsed', { time })}
      category="timer"
      tone={isNearPlannedEnd(meeting.plannedDurationSec, elapsedSec) ? 'warning' : 'basic'}
      maxFontSizeMultiplier={1.3}
      style={layoutStyles.tabularText}
    >
      {time}
    </AppText>
  );
}
