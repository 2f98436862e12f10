/** Joins the kit's fields to react-hook-form. */
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { asFailure } from '../../services/http';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}

/** Puts the server's messages beside their fields, and any other under `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { fields = {}, message } = asFailure(error);
  const known = Object.entries(fields).filter(([name]) => name in form.getValues());
  for (const [name, text] of known) form.setError(name as Path<Values>, { message: text });
  if (!known.length) form.setError('root', { message });
}
