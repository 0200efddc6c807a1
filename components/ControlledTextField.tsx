import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField, { type TextFieldProps } from 'components/TextField';
import { FORM_LIMITS, type FormErrorCode } from 'domain/forms';

type Props<Input extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

/** A text field of a form whose schema is in domain/forms. */
export default function ControlledTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message as FormErrorCode | undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={errorCode && t(`validation.${errorCode}`, FORM_LIMITS)}
      onChangeText={field.onChange}
      {...fieldProps}
    />
  );
}
