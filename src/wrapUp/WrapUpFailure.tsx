import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from 'components/ActionButton';
import AppText from 'components/AppText';
import LinkButton from 'components/LinkButton';
import NoticeBanner from 'components/NoticeBanner';
import PlaceholderView from 'components/PlaceholderView';
import SectionPanel from 'components/SectionPanel';
import type { AnalysisFailure } from 'domain/analysisFailure';
import type { WrapUp } from 'domain/wrapUp';
import useActionRunner from 'hooks/useActionRunner';
import { useServices } from 'hooks/useRuntime';
import { formatDate } from 'i18n/format';
import { cancelRegeneration } from 'services/wrapUpService';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  wrapUp: WrapUp;
  failure: AnalysisFailure | 'storageFull';
  /** Set while an automatic retry is scheduled. */
  nextAttemptAt?: string;
};

/** A panel in place of a missing wrap-up, or a banner above the one that Regenerate left. */
export default function WrapUpFailure({ wrapUp, failure, nextAttemptAt }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const reason = t(`wrapUp.failure.${failure}`);
  const retryWrapUp = (): void => services.analysisQueue.retryMeeting(wrapUp.meetingId);
  const retryText =
    nextAttemptAt &&
    t('wrapUp.failed.nextAttempt', { time: formatDate(t, nextAttemptAt, 'timeWithSeconds') });

  if (wrapUp.generatedAt) {
    return (
      <NoticeBanner
        tone="warning"
        icon={TriangleAlert}
        title={t('wrapUp.failed.regenerateTitle')}
        body={retryText ? `${reason}\n${retryText}` : reason}
      >
        <View style={styles.links}>
          <LinkButton title={t('wrapUp.failed.retry')} onPress={retryWrapUp} />
          <LinkButton
            title={t('wrapUp.failed.keep')}
            onPress={() => runAction(() => cancelRegeneration(services, wrapUp.meetingId))}
          />
        </View>
      </NoticeBanner>
    );
  }
  return (
    <SectionPanel style={layoutStyles.stack}>
      <PlaceholderView
        variant="panel"
        illustration="failure"
        title={t('wrapUp.failed.title')}
        body={t('wrapUp.failed.body', { reason })}
      />
      <ActionButton icon={RefreshCw} title={t('wrapUp.failed.retry')} onPress={retryWrapUp} />
      {retryText && (
        <AppText category="caption" tone="hint" style={layoutStyles.centeredText}>
          {retryText}
        </AppText>
      )}
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, marginBottom: -9 },
});
