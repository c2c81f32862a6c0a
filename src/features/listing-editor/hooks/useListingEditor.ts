import { zodResolver } from '@hookform/resolvers/zod';
import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useFormSubmit } from '@/api';
import { requestConfirmation, showToast, useDiscardConfirmation } from '@/components/ui';
import type { Listing } from '@/features/listings';
import { clearDraft, getDraft, useFormDraft } from '@/lib/drafts';

import { saveListing } from '../api/listingMutations';
import { getChangeWarnings } from '../listingChanges';
import {
  createFormValues,
  listingFormSchema,
  type ListingForm,
  type ListingFormValues,
  type ListingInput,
} from '../listingForm';
import { useListingPhotos, type ListingPhotos } from './useListingPhotos';

interface ListingEditorState {
  form: ListingForm;
  photos: ListingPhotos;
  isDraftRestored: boolean;
  submit: () => Promise<void>;
  exitToOwnListings: () => void;
}

export function useListingEditor(listing: Listing | undefined): ListingEditorState {
  const { t } = useTranslation(['listingEditor', 'common']);
  const navigation = useNavigation();
  // The draft restores the form if the system ends the app, as Android may behind the photo picker.
  const draftKey = listing ? `listing:${listing.id}:${listing.version}` : 'listing:new';
  const [draft] = useState(() => getDraft<ListingFormValues>(draftKey));
  const [defaultValues] = useState(() => createFormValues(listing, draft?.requestId));
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues,
    values: draft,
    resetOptions: { keepDefaultValues: true },
  });
  useFormDraft(draftKey, form);

  const photoDraftKey = `${draftKey}:photos`;
  const photos = useListingPhotos(photoDraftKey, listing?.photos ?? []);
  const [isDraftRestored] = useState(
    () =>
      photos.isDirty ||
      JSON.stringify({ ...defaultValues, ...draft }) !== JSON.stringify(defaultValues),
  );

  const { clearErrors } = form;
  useEffect(() => {
    if (!photos.hasFailure) clearErrors('root');
  }, [photos.hasFailure, clearErrors]);

  function clearDrafts(): void {
    clearDraft(draftKey);
    clearDraft(photoDraftKey);
  }

  const hasUnsavedChanges = form.formState.isDirty || photos.isDirty;
  const allowLeaving = useDiscardConfirmation(hasUnsavedChanges, clearDrafts);

  function exitEditor(action: NavigationAction): void {
    clearDrafts();
    allowLeaving();
    // The user may have left during a slow request.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  function exitToOwnListings(): void {
    exitEditor(StackActions.popTo('MyListings'));
  }

  async function confirmWarnings(input: ListingInput): Promise<boolean> {
    const warnings = getChangeWarnings(listing, input);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: t('warnings.title'),
      message: warnings.map((warning) => t(`warnings.${warning}`)).join('\n\n'),
      confirmLabel: t('common:actions.save'),
      cancelLabel: t('common:discard.cancel'),
    });
  }

  async function submitInput(input: ListingInput): Promise<void> {
    if (photos.hasFailure) {
      form.setError('root', { message: t('photos.failed') });
      return;
    }
    if (!(await confirmWarnings(input))) return;
    try {
      const photoIds = photos.storedImages.map(({ id }) => id);
      const { status } = await saveListing(listing, { ...input, photoIds });
      const isSubmitted = status === 'pending' && listing?.status !== 'pending';
      showToast({ tone: 'success', message: t(isSubmitted ? 'submitted' : 'saved') });
    } catch (error) {
      if (hasErrorCode(error, 'upload_not_found')) photos.removeExpiredImages();
      throw error;
    }
    if (listing) exitEditor(CommonActions.goBack());
    else exitToOwnListings();
  }

  const submit = useFormSubmit(form, submitInput);
  return { form, photos, isDraftRestored, submit, exitToOwnListings };
}
