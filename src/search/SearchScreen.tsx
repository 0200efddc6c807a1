import { useNavigation } from '@react-navigation/native';
import { Spinner } from '@ui-kitten/components';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import GroupLabel from 'components/GroupLabel';
import LinkButton from 'components/LinkButton';
import PanelList, { type PanelSection } from 'components/PanelList';
import PlaceholderView from 'components/PlaceholderView';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import TextField from 'components/TextField';
import type { Meeting } from 'domain/meeting';
import useMeetingNavigation from 'hooks/useMeetingNavigation';
import { useToday } from 'hooks/useRuntime';
import useTodoActions from 'hooks/useTodoActions';
import { formatDay } from 'i18n/format';
import type { MeetingMatches, SearchMatch } from 'services/searchService';
import SearchResultRow from 'src/search/SearchResultRow';
import useSearch from 'src/search/useSearch';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { openMeeting } = useMeetingNavigation();
  const { openEditSheetWithMeetingLink } = useTodoActions();
  const { terms, results, status, startSearch, loadNextPage } = useSearch();
  const [query, setQuery] = useState('');

  function changeQuery(text: string): void {
    setQuery(text);
    startSearch(text);
  }

  function openMatch(meeting: Meeting, match: SearchMatch): void {
    Keyboard.dismiss();
    if (match.kind === 'utterance') {
      navigation.navigate('Transcript', { meetingId: meeting.id, seq: match.seq });
    } else if (match.kind === 'todo') {
      openEditSheetWithMeetingLink(match.todo);
    } else {
      openMeeting(meeting);
    }
  }

  function createSection(
    { meeting, matches, hasMoreUtterances }: MeetingMatches,
    index: number,
  ): PanelSection {
    const rows = matches.map((match, matchIndex) => (
      <SearchResultRow
        key={matchIndex}
        match={match}
        terms={terms}
        onPress={() => openMatch(meeting, match)}
      />
    ));
    if (hasMoreUtterances) {
      rows.push(
        <LinkButton
          key="more"
          title={t('search.moreInTranscript')}
          onPress={() => navigation.navigate('Transcript', { meetingId: meeting.id, query })}
        />,
      );
    }
    const title = `${meeting.title} · ${formatDay(t, meeting.startedAt, 'day', today)}`;
    return { key: meeting.id, header: <GroupLabel title={title} isFirst={index === 0} />, rows };
  }

  function renderFooter(): ReactElement | undefined {
    if (status === 'searching') {
      return (
        <View role="status" style={styles.progress}>
          <Spinner status="primary" />
          <AppText category="callout" tone="hint">
            {t('search.searching')}
          </AppText>
        </View>
      );
    }
    if (results.length === 0) {
      const keyPrefix = terms.length === 0 ? 'search.prompt' : 'search.empty';
      return (
        <PlaceholderView
          illustration="search"
          title={t(`${keyPrefix}Title`)}
          body={t(`${keyPrefix}Body`)}
        />
      );
    }
  }

  return (
    <ScreenLayout>
      <ScreenHeader onBack={navigation.goBack}>
        <TextField
          variant="search"
          label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          autoFocus
          autoCapitalize="none"
          value={query}
          onChangeText={changeQuery}
        />
      </ScreenHeader>
      <PanelList
        key={terms.join(' ')}
        sections={results.map(createSection)}
        footer={renderFooter()}
        onEndReached={loadNextPage}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 24,
  },
});
