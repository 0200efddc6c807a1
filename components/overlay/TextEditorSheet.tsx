import type { ReactElement } from 'react';
import { z } from 'zod';

import ControlledTextField from 'components/ControlledTextField';
import EditorFooter from 'components/overlay/EditorFooter';
import SheetLayout from 'components/overlay/SheetLayout';
import useEditorForm from 'hooks/useEditorForm';
import useOverlay from 'hooks/useOverlay';

type Props = {
  title: string;
  fieldLabel: string;
  initialText: string;
  schema: z.ZodString;
  /** Returns false if the text could not be stored. */
  onSave: (text: string) => boolean;
  /** Runs after a save has closed the sheet. */
  onSaved?: () => void;
  onDelete?: () => void;
};

export default function TextEditorSheet({
  title,
  fieldLabel,
  initialText,
  schema,
  onSave,
  onSaved,
  onDelete,
}: Props): ReactElement {
  const { closeSheet, setSheetHasDraft } = useOverlay();
  const { control, hasSaveFailed, submitForm } = useEditorForm({
    schema: z.object({ text: schema }),
    defaultValues: { text: initialText },
    onSave: ({ text }) => text === initialText || onSave(text),
    onClose: () => {
      closeSheet();
      onSaved?.();
    },
    onDraftChange: setSheetHasDraft,
  });
  return (
    <SheetLayout
      title={title}
      hasCloseButton
      footer={
        <EditorFooter hasSaveFailed={hasSaveFailed} onSave={submitForm} onDelete={onDelete} />
      }
    >
      <ControlledTextField
        control={control}
        name="text"
        label={fieldLabel}
        placeholder={fieldLabel}
        autoFocus
        multiline
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
    </SheetLayout>
  );
}
