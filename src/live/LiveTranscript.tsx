import { StyleService, useStyleSheet } from '@ui-kitten/components';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import AppText from 'components/AppText';
import LinkButton from 'components/LinkButton';
import UtteranceRow from 'components/UtteranceRow';
import { RADIUS } from 'constants/layout';
import useQuery from 'hooks/useQuery';
import { useIsListening, useTransientState } from 'hooks/useRuntime';
import useUtteranceMenu from 'hooks/useUtteranceMenu';
import TopFade from 'src/live/TopFade';
import UnsavedSpeech, { selectUnsavedText } from 'src/live/UnsavedSpeech';
import { latestUtterancesQuery, todosQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

const PAGE_SIZE = 30;
/** The list follows new text while it is scrolled less than this far from the latest. */
const FOLLOW_THRESHOLD = 48;

/** With `toSeq` the range is fixed, so that new text does not move what the user is reading. */
type LoadedRange = { limit: number; toSeq?: number };

const FOLLOWING_RANGE: LoadedRange = { limit: PAGE_SIZE };

function LiveTranscript({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const openUtteranceMenu = useUtteranceMenu();
  const listRef = useRef<FlatList>(null);
  const [offsetY, setOffsetY] = useState(0);
  const [range, setRange] = useState(FOLLOWING_RANGE);
  const utterances = useQuery(latestUtterancesQuery, { meetingId, ...range });
  const sourceSeqs = new Set(
    useQuery(todosQuery, { meetingId }).map(todo => todo.sourceUtteranceSeq),
  );
  const hasUnsavedText = useTransientState(state => selectUnsavedText(state, meetingId) !== '');
  const emptyKey = useIsListening(meetingId) ? 'live.waiting' : 'live.pausedEmpty';
  const isFollowing = range.toSeq === undefined;

  function handleScroll(distanceFromLatest: number): void {
    if (distanceFromLatest < FOLLOW_THRESHOLD) {
      setRange(FOLLOWING_RANGE);
    } else if (isFollowing) {
      setRange({ limit: 2 * PAGE_SIZE, toSeq: utterances[0]?.seq });
    }
  }

  function loadOlderUtterances(): void {
    if (!isFollowing) {
      setRange({ ...range, limit: utterances.length + PAGE_SIZE });
    }
  }

  function jumpToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setRange(FOLLOWING_RANGE);
  }

  return (
    <View style={styles.pane} onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}>
      {utterances.length === 0 && !hasUnsavedText ? (
        <View style={styles.emptyMessage}>
          <AppText category="subheading" style={layoutStyles.centeredText}>
            {t(`${emptyKey}.title`)}
          </AppText>
          <AppText category="callout" tone="hint" style={layoutStyles.centeredText}>
            {t(`${emptyKey}.body`)}
          </AppText>
        </View>
      ) : (
        <FlatList
          ref={listRef}
          inverted
          aria-label={t('transcript.title')}
          data={utterances}
          keyExtractor={utterance => utterance.id}
          renderItem={({ item }) => (
            <UtteranceRow
              utterance={item}
              isTodoSource={sourceSeqs.has(item.seq)}
              onPress={openUtteranceMenu}
            />
          )}
          ListHeaderComponent={isFollowing ? <UnsavedSpeech meetingId={meetingId} /> : null}
          contentContainerStyle={styles.listContent}
          windowSize={7}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
          onEndReached={loadOlderUtterances}
        />
      )}
      <TopFade offsetY={offsetY} />
      {!isFollowing && (
        <View style={styles.jumpButton}>
          <LinkButton
            icon={ArrowDown}
            title={t('live.jumpToLatest')}
            tone="inverse"
            isSmall
            onPress={jumpToLatest}
          />
        </View>
      )}
    </View>
  );
}

export default memo(LiveTranscript);

const styleSheet = StyleService.create({
  pane: { flex: 1, overflow: 'hidden' },
  listContent: { paddingHorizontal: 20, paddingTop: 6, paddingBottom: 20 },
  emptyMessage: { flex: 1, justifyContent: 'center', gap: 4, paddingHorizontal: 24 },
  jumpButton: {
    position: 'absolute',
    bottom: 26,
    alignSelf: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: 'background-inverse-color',
  },
});
