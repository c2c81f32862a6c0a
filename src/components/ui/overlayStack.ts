import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Registers the calling overlay while it is mounted, and returns whether another covers it. */
export function useIsOverlayCovered(): boolean {
  const overlayId = useId();

  useEffect(() => {
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return (): void =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [overlayId]);

  return useOverlayStore(({ overlayIds }) => overlayIds.slice(0, -1).includes(overlayId));
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}
