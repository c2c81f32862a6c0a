import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useCurrentUser, useFormSubmit } from '@/api';
import { useSuggestedName } from '@/features/auth';

import type { AccountChanges } from '../api/updateAccount';
import { getHomeCity } from '../getHomeCity';
import { profileSchema, type ProfileValues } from '../schemas';
import { useProfilePhoto, type ProfilePhoto } from './useProfilePhoto';

export interface ProfileForm {
  control: Control<ProfileValues>;
  photo: ProfilePhoto;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

/** The name, photo and home city form that onboarding and Edit profile share. */
export function useProfileForm(
  saveChanges: (changes: AccountChanges) => Promise<unknown>,
): ProfileForm {
  const user = useCurrentUser();
  const suggestedName = useSuggestedName();
  const photo = useProfilePhoto();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    values: { displayName: user.displayName || suggestedName, homeCity: getHomeCity(user) },
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = form.formState.isDirty || photo.isChanged;

  const submitForm = useFormSubmit(form, async ({ displayName, homeCity }) => {
    const photoId = await photo.uploadPhoto();
    await saveChanges({ displayName, photoId, homeLocalityId: homeCity?.localityId ?? null });
  });

  return { control: form.control, photo, isDirty, submitForm };
}
