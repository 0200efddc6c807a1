import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from 'components/AppText';
import type { Tone } from 'constants/theme/themes';

type Props = { title: string; tone?: Tone; isFirst?: boolean };

export default function GroupLabel({ title, tone = 'hint', isFirst = false }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      category="captionStrong"
      tone={tone}
      style={[styles.label, isFirst && styles.first]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 18, paddingBottom: 9 },
  first: { paddingTop: 7 },
});
