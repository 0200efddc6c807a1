import { StyleService, useStyleSheet } from '@ui-kitten/components';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import { RADIUS } from 'constants/layout';
import { layoutStyles } from 'styles/layoutStyles';

export default function QuoteBlock({
  text,
  linkText,
}: {
  text: string;
  linkText?: string;
}): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <View style={styles.quote}>
      <AppIcon icon={Quote} tone="hint" size={18} />
      <View style={layoutStyles.fill}>
        <AppText category="callout" numberOfLines={4}>
          {text}
        </AppText>
        {linkText && (
          <AppText category="captionStrong" tone="primary">
            {linkText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styleSheet = StyleService.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.input,
    backgroundColor: 'background-basic-color-3',
  },
});
