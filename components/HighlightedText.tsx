import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import AppText, { type AppTextProps } from 'components/AppText';
import type { TextSegment } from 'domain/search';

export default function HighlightedText({
  segments,
  ...textProps
}: AppTextProps & { segments: TextSegment[] }): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.highlight}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styleSheet = StyleService.create({
  highlight: { borderRadius: 4, backgroundColor: 'background-highlight-color' },
});
