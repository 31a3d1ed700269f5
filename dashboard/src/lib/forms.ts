import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { getErrorCode, getErrorMessage, getFieldErrors } from './errors';

type FormMethods<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

function isFormField<Values extends FieldValues>(
  values: Values,
  path: string,
): path is Path<Values> {
  return get(values, path) !== undefined;
}

/**
 * Show a failed submission's errors beside their fields, and any other in `errors.root`.
 * `fieldsByCode` attaches an error code, such as `employee_id_taken`, to a field.
 */
export function setServerErrors<Values extends FieldValues>(
  form: FormMethods<Values>,
  error: unknown,
  fieldsByCode: Partial<Record<string, Path<Values>>> = {},
): void {
  const codeField = fieldsByCode[getErrorCode(error) ?? ''];
  const messages = codeField ? { [codeField]: getErrorMessage(error) } : getFieldErrors(error);

  let hasFieldError = false;
  for (const [path, message] of Object.entries(messages)) {
    if (isFormField(form.getValues(), path)) {
      const capitalizedMessage = message.charAt(0).toUpperCase() + message.slice(1);
      form.setError(path, { message: capitalizedMessage }, { shouldFocus: !hasFieldError });
      hasFieldError = true;
    }
  }
  if (!hasFieldError) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
