import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import ErrorMessage from 'components/ErrorMessage';
import FormScrollView from 'components/FormScrollView';
import LinkButton from 'components/LinkButton';
import type { TodoEditorModel } from 'components/todo/todoEditorModel';
import TodoFields from 'components/todo/TodoFields';
import { GUTTER } from 'constants/layout';
import { todoFormSchema } from 'domain/forms';
import useEditorForm from 'hooks/useEditorForm';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  model: TodoEditorModel;
  onClose: () => void;
  onDraftChange: (hasDraft: boolean) => void;
};

export default function InlineTodoEditor({ model, onClose, onDraftChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { defaultValues, onDelete, onSave } = model;
  const { control, hasSaveFailed, submitForm } = useEditorForm({
    schema: todoFormSchema,
    defaultValues,
    onSave,
    onClose,
    onDraftChange,
  });

  function handleDelete(): void {
    onClose();
    onDelete?.();
  }

  return (
    <>
      <FormScrollView style={styles.scroll} contentContainerStyle={styles.section}>
        <AppText role="heading" category="subheading" style={styles.title}>
          {model.title}
        </AppText>
        <TodoFields control={control} model={model} />
      </FormScrollView>
      <View style={styles.section}>
        {hasSaveFailed && <ErrorMessage text={t('common.saveFailed')} />}
        <View style={styles.actions}>
          {onDelete && (
            <LinkButton title={t('common.delete')} tone="danger" onPress={handleDelete} />
          )}
          <View style={layoutStyles.fill} />
          <LinkButton title={t('common.cancel')} tone="hint" onPress={onClose} />
          <LinkButton title={t('common.done')} onPress={submitForm} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  section: { paddingHorizontal: GUTTER, paddingVertical: 3 },
  title: { paddingBottom: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, paddingLeft: 4 },
});
