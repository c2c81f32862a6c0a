import { z } from 'zod';

import { i18n } from '@/i18n';

import { countCharacters, normalizeText } from './text';

interface LengthLimits {
  min?: number;
  max: number;
}

/** Outputs normalized text. Messages are lazy, so that they follow a language change. */
export function createTextSchema({ min = 0, max }: LengthLimits): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) >= min, {
      error: (issue) =>
        issue.input === ''
          ? i18n.t('validation.required')
          : i18n.t('validation.tooShort', { count: min }),
    })
    .refine((text) => countCharacters(text) <= max, {
      error: () => i18n.t('validation.tooLong', { count: max }),
    });
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ error: () => i18n.t('validation.email') }));
