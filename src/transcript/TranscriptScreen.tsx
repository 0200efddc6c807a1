import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import GroupLabel from 'components/GroupLabel';
import IconButton from 'components/IconButton';
import MeetingHeading from 'components/MeetingHeading';
import PanelRow from 'components/PanelRow';
import PlaceholderView from 'components/PlaceholderView';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import TextField from 'components/TextField';
import { parseSearchTerms } from 'domain/search';
import type { Utterance } from 'domain/utterance';
import useActionRunner from 'hooks/useActionRunner';
import useEdgeToEdgeContentStyle from 'hooks/useEdgeToEdgeContentStyle';
import useQuery from 'hooks/useQuery';
import { useServices, useToday } from 'hooks/useRuntime';
import useScreenMeeting from 'hooks/useScreenMeeting';
import useTodoActions from 'hooks/useTodoActions';
import useUtteranceMenu from 'hooks/useUtteranceMenu';
import { formatTranscriptText } from 'i18n/shareText';
import type { ScreenProps } from 'navigation/types';
import TranscriptEntry from 'src/transcript/TranscriptEntry';
import { todosQuery, transcriptQuery } from 'stores/queries';

/** The number of utterances that stay visible above the selected one. */
const LEADING_CONTEXT_COUNT = 2;

export default function TranscriptScreen({
  route,
}: ScreenProps<'Transcript'>): ReactElement | null {
  const { meetingId, seq: selectedSeq } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform } = useServices();
  const today = useToday();
  const runAction = useActionRunner();
  const contentStyle = useEdgeToEdgeContentStyle();
  const openUtteranceMenu = useUtteranceMenu();
  const { openEditSheet } = useTodoActions();
  // Undefined while the search field is closed.
  const [query, setQuery] = useState(route.params.query);
  const terms = parseSearchTerms(query ?? '');
  const meeting = useScreenMeeting(meetingId);
  const utterances = useQuery(transcriptQuery, { meetingId, terms });
  const todos = useQuery(todosQuery, { meetingId });
  const isFiltered = terms.length > 0;
  if (!meeting) {
    return null;
  }

  function showInContext({ seq }: Utterance): void {
    setQuery(undefined);
    navigation.navigate('Transcript', { meetingId, seq });
  }

  function renderEntry({ item, index }: ListRenderItemInfo<Utterance>): ReactElement {
    return (
      <PanelRow
        isFirst={index === 0}
        isLast={index === utterances.length - 1}
        hasDivider={isFiltered}
      >
        <TranscriptEntry
          utterance={item}
          previousUtterance={isFiltered ? undefined : utterances[index - 1]}
          todos={todos.filter(todo => todo.sourceUtteranceSeq === item.seq)}
          searchTerms={terms}
          isSelected={item.seq === selectedSeq && !isFiltered}
          onPress={isFiltered ? showInContext : openUtteranceMenu}
          onOpenTodo={openEditSheet}
        />
      </PanelRow>
    );
  }

  const topIndex = utterances.findIndex(({ seq }) => seq === selectedSeq) - LEADING_CONTEXT_COUNT;
  return (
    <ScreenLayout>
      {query === undefined ? (
        <ScreenHeader title={t('transcript.title')} onBack={navigation.goBack}>
          {utterances.length > 0 && (
            <>
              <IconButton
                icon={Search}
                label={t('transcript.search')}
                onPress={() => setQuery('')}
              />
              <IconButton
                icon={Share}
                label={t('common.share')}
                onPress={() =>
                  runAction(() => platform.shareText(formatTranscriptText(meeting, utterances)))
                }
              />
            </>
          )}
        </ScreenHeader>
      ) : (
        <ScreenHeader onBack={navigation.goBack}>
          <TextField
            variant="search"
            isClearable={false}
            label={t('transcript.search')}
            placeholder={t('transcript.search')}
            autoFocus={!route.params.query}
            value={query}
            onChangeText={setQuery}
          />
          <IconButton
            icon={X}
            label={t('transcript.closeSearch')}
            onPress={() => setQuery(undefined)}
          />
        </ScreenHeader>
      )}
      <FlashList
        key={isFiltered ? 'filtered' : `all:${selectedSeq}`}
        data={utterances}
        keyExtractor={utterance => utterance.id}
        renderItem={renderEntry}
        initialScrollIndex={!isFiltered && topIndex > 0 ? topIndex : undefined}
        ListHeaderComponent={
          isFiltered ? (
            <GroupLabel isFirst title={t('transcript.matchCount', { count: utterances.length })} />
          ) : (
            <MeetingHeading meeting={meeting} today={today} />
          )
        }
        ListEmptyComponent={
          isFiltered ? (
            <PlaceholderView
              illustration="search"
              title={t('search.emptyTitle')}
              body={t('search.emptyBody')}
            />
          ) : (
            <PlaceholderView
              illustration="meeting"
              title={t('wrapUp.nothingTranscribed.title')}
              body={t('transcript.emptyBody')}
            />
          )
        }
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: isFiltered }}
        keyboardShouldPersistTaps="handled"
      />
    </ScreenLayout>
  );
}
