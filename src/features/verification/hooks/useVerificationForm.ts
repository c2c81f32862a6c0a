import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { api, hasErrorCode, queryClient, useFormSubmit } from '@/api';
import { useDiscardConfirmation } from '@/components/ui';
import { uploadFile, type LocalFile } from '@/features/uploads';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/lib/validation';

import { getVerificationKey } from './useLatestVerificationRequest';

export const MAX_NOTE_LENGTH = 500;

const verificationSchema = z.object({
  proof: z
    .custom<LocalFile | null>()
    .pipe(z.custom<LocalFile>(Boolean, { error: () => i18n.t('verification:proof.required') })),
  note: createTextSchema({ max: MAX_NOTE_LENGTH }),
});

type VerificationValues = z.output<typeof verificationSchema>;

interface VerificationFormState {
  form: UseFormReturn<z.input<typeof verificationSchema>, unknown, VerificationValues>;
  uploadProgress: number;
  submit: () => Promise<void>;
}

/** The proof is private, so it leaves the device on submit and not when it is picked. */
export function useVerificationForm(listingId: number): VerificationFormState {
  const form = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: { proof: null, note: '' },
  });
  const [uploadProgress, setUploadProgress] = useState(0);
  const [uploadedProof, setUploadedProof] = useState<{ uri: string; id: string }>();
  const uploadControllerRef = useRef<AbortController>(null);
  useDiscardConfirmation(form.formState.isDirty);

  // A proof that the owner discards during its upload must not reach the moderators.
  useEffect(() => () => uploadControllerRef.current?.abort(), []);

  async function uploadProof(proof: LocalFile): Promise<string> {
    if (uploadedProof?.uri === proof.uri) return uploadedProof.id;
    setUploadProgress(0);
    uploadControllerRef.current = new AbortController();
    const { id } = await uploadFile(proof, 'proof_document', {
      signal: uploadControllerRef.current.signal,
      onProgress: setUploadProgress,
    });
    setUploadedProof({ uri: proof.uri, id });
    return id;
  }

  async function sendRequest({ proof, note }: VerificationValues): Promise<void> {
    const queryKey = getVerificationKey(listingId);
    try {
      const body = { documentId: await uploadProof(proof), note };
      const request = await api.post('/listings/{id}/verification-requests', {
        path: { id: listingId },
        body,
      });
      queryClient.setQueryData(queryKey, request);
    } catch (error) {
      if (hasErrorCode(error, 'upload_not_found')) setUploadedProof(undefined);
      if (!hasErrorCode(error, 'verification_pending')) throw error;
      // An earlier attempt whose response was lost has created the request.
      await queryClient.invalidateQueries({ queryKey });
    }
  }

  const submit = useFormSubmit(form, sendRequest);
  return { form, uploadProgress, submit };
}
