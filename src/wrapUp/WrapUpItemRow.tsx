import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from 'components/AppText';
import TouchTarget from 'components/TouchTarget';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  text: string;
  /** Replaces the bullet. */
  ordinal?: number;
  onPress: () => void;
};

export default function WrapUpItemRow({ text, ordinal, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  return (
    <TouchTarget label={t('todos.editItem', { text })} style={styles.row} onPress={onPress}>
      {ordinal ? (
        <AppText category="callout" tone="hint" style={layoutStyles.tabularText}>
          {ordinal}
        </AppText>
      ) : (
        <View style={styles.bullet} />
      )}
      <AppText category="callout" style={layoutStyles.fill}>
        {text}
      </AppText>
    </TouchTarget>
  );
}

const styleSheet = StyleService.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 8,
    borderRadius: 3,
    backgroundColor: 'color-primary-default',
  },
});
