import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from 'components/ActionButton';
import ErrorMessage from 'components/ErrorMessage';
import { layoutStyles } from 'styles/layoutStyles';

type Props = { hasSaveFailed: boolean; onSave: () => void; onDelete?: () => void };

export default function EditorFooter({ hasSaveFailed, onSave, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {hasSaveFailed && <ErrorMessage text={t('common.saveFailed')} />}
      <View style={layoutStyles.row}>
        {onDelete && (
          <ActionButton
            title={t('common.delete')}
            variant="danger"
            style={styles.deleteButton}
            onPress={onDelete}
          />
        )}
        <ActionButton title={t('common.save')} style={layoutStyles.fill} onPress={onSave} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { minWidth: 90 },
});
