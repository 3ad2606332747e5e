import { object, string } from 'yup';

export const CODE_LENGTH = 6;

// Each message of an input schema is an `AppError` code.

export const emailSchema = string()
  .transform((email) => email.replace(/\s/g, ''))
  .lowercase()
  .required('email_invalid')
  .max(254, 'email_invalid')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'email_invalid');

export const codeSchema = string()
  .transform(normalizeCode)
  .required('code_incomplete')
  .length(CODE_LENGTH, 'code_incomplete');

export const sessionSchema = object({
  token: string().required(),
  accountId: string().required(),
}).required();

/** Keeps the digits of a typed or pasted code. NFKC maps full-width digits to ASCII. */
export function normalizeCode(input) {
  return input.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
