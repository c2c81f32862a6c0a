import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '@/api';
import { clearDraft, getDraft, useFormDraft } from '@/lib/drafts';
import { createTextSchema } from '@/lib/validation';

import { createThread } from '../api/forumRequests';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
const DRAFT_KEY = 'thread';

const threadSchema = z.object({
  title: createTextSchema({ min: 5, max: MAX_TITLE_LENGTH }),
  body: createTextSchema({ max: MAX_BODY_LENGTH }),
});

type ThreadValues = z.infer<typeof threadSchema>;

interface ThreadForm {
  form: UseFormReturn<ThreadValues>;
  submitForm: () => Promise<void>;
}

export function useThreadForm(onCreated: (threadId: string) => void): ThreadForm {
  const form = useForm({
    resolver: zodResolver(threadSchema),
    defaultValues: getDraft<ThreadValues>(DRAFT_KEY) ?? { title: '', body: '' },
  });
  useFormDraft(DRAFT_KEY, form);
  const submitForm = useFormSubmit(form, async (values) => {
    const thread = await createThread(values);
    clearDraft(DRAFT_KEY);
    onCreated(thread.id);
  });
  return { form, submitForm };
}
