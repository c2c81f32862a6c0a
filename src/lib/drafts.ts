import { useCallback, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerUserStore } from './userData';
import { userStorage } from './userStorage';

// Bounds the storage entry; the least recently edited draft is evicted first.
export const MAX_DRAFT_COUNT = 100;

interface DraftState {
  drafts: { key: string; value: unknown }[];
}

const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), {
    name: 'drafts',
    storage: createJSONStorage(() => userStorage),
    skipHydration: true,
  }),
);

registerUserStore(useDraftStore);

function selectDraft<Value>(state: DraftState, key: string): Value | undefined {
  return state.drafts.find((draft) => draft.key === key)?.value as Value | undefined;
}

export async function restoreDrafts(): Promise<void> {
  await useDraftStore.persist.rehydrate();
}

export function getDraft<Value>(key: string): Value | undefined {
  return selectDraft<Value>(useDraftStore.getState(), key);
}

export function saveDraft(key: string, value: unknown): void {
  useDraftStore.setState(({ drafts }) => {
    const otherDrafts = drafts.filter((draft) => draft.key !== key);
    return { drafts: [...otherDrafts, { key, value }].slice(-MAX_DRAFT_COUNT) };
  });
}

export function clearDraft(key: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.key !== key) }));
}

/** Like `useState`, but the value survives navigation, a restart and an expired session. */
export function useDraft<Value>(
  key: string,
  initialValue: Value,
): [value: Value, setValue: (value: Value) => void, clearValue: () => void] {
  const value = useDraftStore((state) => selectDraft<Value>(state, key));
  const setValue = useCallback((nextValue: Value) => saveDraft(key, nextValue), [key]);
  const clearValue = useCallback(() => clearDraft(key), [key]);
  return [value ?? initialValue, setValue, clearValue];
}

/** Saves the form's values as the draft `key` on every change. */
export function useFormDraft<Values extends FieldValues>(
  key: string,
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
): void {
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(key, values) }),
    [key, subscribe],
  );
}
