import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LinkButton from 'components/LinkButton';
import useOverlay from 'hooks/useOverlay';
import useQuery from 'hooks/useQuery';
import { useServices } from 'hooks/useRuntime';
import { extractionStateQuery } from 'stores/queries';

export default function CheckNowButton({ meetingId }: { meetingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { showSnackbar } = useOverlay();
  const { failure, isChecking } = useQuery(extractionStateQuery, { meetingId });
  const idleTitle = t(failure ? 'common.tryAgain' : 'live.pane.checkNow');

  function checkNow(): void {
    services.listening.analyzeNow(meetingId);
    if (!extractionStateQuery.read(services, { meetingId }).isChecking) {
      showSnackbar({ text: t('live.pane.upToDate') });
    }
  }

  return (
    services.analysisClient && (
      <LinkButton
        icon={Sparkles}
        title={isChecking ? t('live.pane.checking') : idleTitle}
        isSmall
        onPress={checkNow}
      />
    )
  );
}
