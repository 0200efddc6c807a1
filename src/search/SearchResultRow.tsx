import type { LucideIcon } from 'lucide-react-native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import HighlightedText from 'components/HighlightedText';
import TouchTarget from 'components/TouchTarget';
import { SECTION_ICONS } from 'constants/icons';
import { createExcerpt, splitAtMatches } from 'domain/search';
import type { SearchMatch } from 'services/searchService';
import { layoutStyles } from 'styles/layoutStyles';

const MATCH_KINDS = {
  title: { icon: MessageSquare, labelKey: 'meetings.form.title' },
  todo: { icon: SECTION_ICONS.todos, labelKey: 'wrapUp.section.todos' },
  decisions: { icon: SECTION_ICONS.decisions, labelKey: 'wrapUp.section.decisions' },
  pending: { icon: SECTION_ICONS.pending, labelKey: 'wrapUp.section.pending' },
  nextAgenda: { icon: SECTION_ICONS.nextAgenda, labelKey: 'wrapUp.section.nextAgenda' },
  utterance: { icon: TextAlignStart, labelKey: 'transcript.title' },
} as const satisfies Record<SearchMatch['kind'], { icon: LucideIcon; labelKey: string }>;

type Props = { match: SearchMatch; terms: string[]; onPress: () => void };

export default function SearchResultRow({ match, terms, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, labelKey } = MATCH_KINDS[match.kind];
  const excerpt = createExcerpt(match.text, terms);
  return (
    <TouchTarget label={`${t(labelKey)}: ${excerpt}`} style={styles.row} onPress={onPress}>
      <View style={styles.icon}>
        <AppIcon icon={icon} tone="hint" size={17} />
      </View>
      <HighlightedText
        category="callout"
        numberOfLines={3}
        segments={splitAtMatches(excerpt, terms)}
        style={layoutStyles.fill}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  icon: { paddingTop: 2 },
});
