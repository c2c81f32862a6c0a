import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Registers the calling overlay while it is open, and returns whether another covers it. */
export function useOverlayRegistration(isOpen: boolean): { isCovered: boolean } {
  const overlayId = useId();

  useEffect(() => {
    if (!isOpen) return undefined;
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return (): void =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [isOpen, overlayId]);

  const isCovered = useOverlayStore(({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );
  return { isCovered };
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}
