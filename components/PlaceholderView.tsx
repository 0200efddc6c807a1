import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Illustration, { type IllustrationName } from 'components/Illustration';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  illustration: IllustrationName;
  title: string;
  body: string;
  /** `page` stands alone on a screen; `panel` is inside a panel or a sheet. */
  variant?: 'page' | 'panel';
  children?: ReactNode;
};

export default function PlaceholderView({
  illustration,
  title,
  body,
  variant = 'page',
  children,
}: Props): ReactElement {
  const isCompact = useIsCompactScreen();
  const isSpacious = variant === 'page' && !isCompact;
  return (
    <View
      style={[styles.placeholder, variant === 'page' && styles.page, isSpacious && styles.spacious]}
    >
      <Illustration name={illustration} size={isCompact ? 104 : 148} />
      <AppText role="heading" category={isSpacious ? 'title' : 'heading'} style={styles.title}>
        {title}
      </AppText>
      <AppText category="callout" tone="hint" style={layoutStyles.centeredText}>
        {body}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: 8, paddingVertical: 6 },
  page: { paddingTop: 24 },
  spacious: { paddingTop: 68 },
  title: { marginTop: 10, textAlign: 'center' },
});
