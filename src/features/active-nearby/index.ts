export { ActiveNearbyEmptyState, VisibilityBanner } from './ActiveNearbyNotices';
export { ActiveNearbyStrip } from './ActiveNearbyStrip';
export { useActiveNearby } from './useActiveNearby';
