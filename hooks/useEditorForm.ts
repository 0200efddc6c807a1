import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

type Options<Input, Output> = {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Returns false if the values could not be stored. The editor then stays open. */
  onSave: (values: Output) => boolean;
  onClose: () => void;
  onDraftChange: (hasDraft: boolean) => void;
};

type EditorForm<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  hasSaveFailed: boolean;
  submitForm: () => void;
};

/** A form that validates on submit, closes once saved, and reports whether it holds a draft. */
export default function useEditorForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
  onClose,
  onDraftChange,
}: Options<Input, Output>): EditorForm<Input, Output> {
  const { control, formState, handleSubmit } = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    onDraftChange(formState.isDirty);
    return () => onDraftChange(false);
  }, [formState.isDirty, onDraftChange]);

  const submit = handleSubmit(values => (onSave(values) ? onClose() : setHasSaveFailed(true)));
  return { control, hasSaveFailed, submitForm: () => submit() };
}
