import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import HighlightedText from 'components/HighlightedText';
import TouchTarget from 'components/TouchTarget';
import TranscriptLine from 'components/TranscriptLine';
import { splitAtMatches } from 'domain/search';
import type { Utterance } from 'domain/utterance';
import { formatDate } from 'i18n/format';

type Props = {
  utterance: Utterance;
  /** Highlights the whole text. */
  isTodoSource?: boolean;
  /** Highlights each match. */
  searchTerms?: string[];
  onPress: (utterance: Utterance) => void;
};

function UtteranceRow({
  utterance,
  isTodoSource = false,
  searchTerms = [],
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { text, spokenAt } = utterance;
  const time = formatDate(t, spokenAt, 'time');
  const segments =
    searchTerms.length > 0 ? splitAtMatches(text, searchTerms) : [{ text, isMatch: isTodoSource }];
  return (
    <TouchTarget
      label={`${time}, ${text}`}
      accessibilityHint={isTodoSource ? t('transcript.hasTodo') : undefined}
      onPress={() => onPress(utterance)}
    >
      <TranscriptLine time={time}>
        <HighlightedText segments={segments} />
      </TranscriptLine>
    </TouchTarget>
  );
}

export default memo(UtteranceRow, isEqual);
