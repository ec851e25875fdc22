import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export function createEmailSchema(t: TFunction<'auth'>) {
  // The lenient pattern leaves the last word to the server, which accepts international domains.
  return z
    .string()
    .trim()
    .min(1, t('errors.emailRequired'))
    .regex(z.regexes.unicodeEmail, t('errors.emailInvalid'));
}

export function createNewPasswordSchema(t: TFunction<'auth'>) {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('errors.passwordTooShort', { count: MIN_PASSWORD_LENGTH }));
}
