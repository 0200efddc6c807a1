import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LabelTag from 'components/LabelTag';
import { isNearPlannedEnd, type Meeting } from 'domain/meeting';
import { formatTimer } from 'i18n/format';
import useElapsedSec from 'src/live/useElapsedSec';

export default function TimeLeftTag({ meeting }: { meeting: Meeting }): ReactElement | null {
  const { t } = useTranslation();
  const elapsedSec = useElapsedSec(meeting);
  if (meeting.plannedDurationSec === null) {
    return null;
  }
  const remainingSec = meeting.plannedDurationSec - elapsedSec;
  const time = formatTimer(Math.abs(remainingSec));
  return (
    <LabelTag
      icon={Hourglass}
      text={t(remainingSec >= 0 ? 'live.timeLeft' : 'live.timeOver', { time })}
      tone={isNearPlannedEnd(meeting.plannedDurationSec, elapsedSec) ? 'warning' : 'basic'}
      hasTabularFigures
    />
  );
}
