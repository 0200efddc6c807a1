import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Meeting } from 'domain/meeting';
import { parseSearchTerms } from 'domain/search';
import { type MeetingMatches, searchNextMeeting } from 'services/searchService';
import type { ServiceContext } from 'services/serviceContext';
import { createTimer } from 'services/timer';

/** The number of meetings with a match in one page of results. */
const PAGE_SIZE = 10;
/** Half a frame. After this long the search yields to input and rendering. */
const TIME_SLICE_MS = 8;

export type SearchState = {
  terms: string[];
  results: MeetingMatches[];
  /** `pageLoaded` means that older meetings have not been searched yet. */
  status: 'searching' | 'pageLoaded' | 'complete';
  startSearch: (query: string) => void;
  loadNextPage: () => void;
  /** Searches again for as many results as are loaded. */
  refreshResults: () => void;
  cancelSearch: () => void;
};

export function createSearchStore({ clock, database }: ServiceContext): StoreApi<SearchState> {
  const sliceTimer = createTimer(clock);

  return createStore<SearchState>((set, get) => {
    function runSlice(
      terms: string[],
      previousResults: MeetingMatches[],
      targetCount: number,
      after?: Meeting,
    ): void {
      const deadlineMs = clock.getMonotonicMs() + TIME_SLICE_MS;
      let results = previousResults;
      let lastMeeting = after;
      let status: SearchState['status'] = terms.length > 0 ? 'searching' : 'complete';
      while (status === 'searching' && clock.getMonotonicMs() < deadlineMs) {
        const result = searchNextMeeting(database, terms, lastMeeting);
        lastMeeting = result?.meeting;
        if (!result) {
          status = 'complete';
        } else if (result.matches.length > 0) {
          results = [...results, result];
          status = results.length < targetCount ? 'searching' : 'pageLoaded';
        }
      }
      sliceTimer.cancel();
      if (status === 'searching') {
        sliceTimer.schedule(() => runSlice(terms, results, targetCount, lastMeeting), 0);
      }
      set({ terms, results, status });
    }

    return {
      terms: [],
      results: [],
      status: 'complete',
      startSearch: query => runSlice(parseSearchTerms(query), [], PAGE_SIZE),
      loadNextPage: () => {
        const { terms, results, status } = get();
        if (status === 'pageLoaded') {
          runSlice(terms, results, results.length + PAGE_SIZE, results.at(-1)?.meeting);
        }
      },
      refreshResults: () => runSlice(get().terms, [], Math.max(get().results.length, PAGE_SIZE)),
      cancelSearch: sliceTimer.cancel,
    };
  });
}
