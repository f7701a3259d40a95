import { object, string, type InferType } from 'yup';

export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_REFERRAL_CODE_LENGTH = 32;

/** Checks only the outline of the address; the server decides whether it is valid. */
export const signInSchema = object({
  email: string()
    .trim()
    .required()
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
  referralCode: string().trim().uppercase().default(''),
});

export type SignInValues = InferType<typeof signInSchema>;

/** Returns the digits of `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.slice(previousCode.length);
  const isCodePasted = digits.startsWith(previousCode) && appendedDigits.length >= CODE_LENGTH;
  return (isCodePasted ? appendedDigits : digits).slice(0, CODE_LENGTH);
}
