import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Draws another kind of field than plain text. */
  as?: (props: FieldProps) => ReactNode;
}

/** A text, time or date field bound to a form. Enter does nothing while the form is being saved. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  as: draw = (field) => <TextField {...field} />,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return draw({
    ...props,
    ref,
    value,
    onChangeText: onChange,
    onBlur,
    onSubmitEditing: formState.isSubmitting ? undefined : props.onSubmitEditing,
    error: fieldState.error?.message,
  });
}
