import { useDraft } from '@/lib/drafts';

export const SUGGESTED_NAME_DRAFT_KEY = 'suggested-name';

/** The name that Apple supplied, or "". It stays on the device until the user accepts it. */
export function useSuggestedName(): string {
  const [suggestedName] = useDraft(SUGGESTED_NAME_DRAFT_KEY, '');
  return suggestedName;
}
