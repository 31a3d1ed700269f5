import { createFormControl, type FieldValues } from 'react-hook-form';
import { expect, test } from 'vitest';

import { setServerErrors } from './forms';

function buildError(status?: number, data?: unknown): unknown {
  return { isAxiosError: true, response: status && { status, data } };
}

function getFormMessage(
  error: unknown,
  path: string,
  fieldsByCode: Record<string, string> = {},
): string | undefined {
  const form = createFormControl<FieldValues>({ defaultValues: { employeeId: '' } });
  setServerErrors(form, error, fieldsByCode);
  return form.getFieldState(path).error?.message;
}

test('a field error is set on its field', () => {
  const error = buildError(422, {
    code: 'validation_error',
    fields: { employeeId: 'must be shorter' },
  });

  expect(getFormMessage(error, 'employeeId')).toBe('Must be shorter');
});

test('an error for a field that the form lacks is set on the form', () => {
  const error = buildError(422, { code: 'validation_error', fields: { id: 'must be a UUID' } });

  expect(getFormMessage(error, 'root')).toContain("aren't valid");
});

test('an error code can be attached to a field', () => {
  const error = buildError(409, { code: 'employee_id_taken' });

  expect(getFormMessage(error, 'employeeId', { employee_id_taken: 'employeeId' })).toBe(
    'Another employee already has this employee ID.',
  );
});

test.each([
  ['a network failure', buildError()],
  ["a proxy's error page", buildError(502, '<html>Bad gateway</html>')],
])('%s says that the server is unreachable', (_, error) => {
  expect(getFormMessage(error, 'root')).toContain("Can't reach the server");
});

test('an unknown code shows neither the code nor the technical message', () => {
  const error = buildError(409, { code: 'new_code', message: 'row 7 is locked' });

  expect(getFormMessage(error, 'root')).toBe('Something went wrong. Try again.');
});
