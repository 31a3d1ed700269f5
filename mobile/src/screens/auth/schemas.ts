import { object, ref, string } from 'yup';

const MAX_IDENTIFIER_LENGTH = 64;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function describeMaxLength({ max }: { max: number }): string {
  return `Use at most ${max} characters`;
}

const identifier = string().trim().max(MAX_IDENTIFIER_LENGTH, describeMaxLength);
const password = string().max(MAX_PASSWORD_LENGTH, describeMaxLength);

export const signInSchema = object({
  companyCode: identifier.required('Enter your company code'),
  employeeId: identifier.required('Enter your employee ID'),
  password: password.required('Enter your password'),
});

export const passwordChangeSchema = object({
  currentPassword: password.required('Enter your current password'),
  newPassword: password
    .required('Enter a new password')
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .test(
      'differs',
      'Choose a password that differs from your current one',
      (value, { parent }) => value !== parent.currentPassword,
    ),
  confirmation: string()
    .required('Enter the new password again')
    .oneOf([ref('newPassword')], "The passwords don't match"),
});
