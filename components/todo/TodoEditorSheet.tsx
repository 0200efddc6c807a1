import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LinkButton from 'components/LinkButton';
import EditorFooter from 'components/overlay/EditorFooter';
import SheetLayout from 'components/overlay/SheetLayout';
import type { TodoEditorModel } from 'components/todo/todoEditorModel';
import TodoFields from 'components/todo/TodoFields';
import { todoFormSchema } from 'domain/forms';
import useEditorForm from 'hooks/useEditorForm';
import useOverlay from 'hooks/useOverlay';

type Props = { model: TodoEditorModel; onOpenMeeting?: () => void };

export default function TodoEditorSheet({ model, onOpenMeeting }: Props): ReactElement {
  const { t } = useTranslation();
  const { closeSheet, dismissSheet, setSheetHasDraft } = useOverlay();
  const { control, hasSaveFailed, submitForm } = useEditorForm({
    schema: todoFormSchema,
    defaultValues: model.defaultValues,
    onSave: model.onSave,
    onClose: closeSheet,
    onDraftChange: setSheetHasDraft,
  });
  return (
    <SheetLayout
      title={model.title}
      hasCloseButton
      footer={
        <EditorFooter hasSaveFailed={hasSaveFailed} onSave={submitForm} onDelete={model.onDelete} />
      }
    >
      <TodoFields control={control} model={model}>
        {onOpenMeeting && (
          <LinkButton
            icon={ArrowUpRight}
            title={t('meetings.open')}
            onPress={() => dismissSheet(onOpenMeeting)}
          />
        )}
      </TodoFields>
    </SheetLayout>
  );
}
