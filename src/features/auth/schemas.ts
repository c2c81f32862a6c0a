import { z } from 'zod';

import { i18n } from '@/i18n';
import { createTextSchema, emailSchema } from '@/lib/validation';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 8;

const newPasswordSchema = createTextSchema({ min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH });
const currentPasswordSchema = createTextSchema({ min: 1, max: MAX_PASSWORD_LENGTH });

// A pasted code may contain spaces or hyphens.
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(CODE_LENGTH, { error: () => i18n.t('auth:fields.codeInvalid', { count: CODE_LENGTH }) });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export const confirmEmailSchema = z.object({ code: codeSchema });

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
