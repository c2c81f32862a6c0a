export { NearMeChip } from './components/NearMeChip';
export { NearMeNotice } from './components/NearMeNotice';
export { calculateDistanceKm, listNearbyCells, NEARBY_RADIUS_KM, selectNearby } from './distance';
export { useDistanceFormatter } from './hooks/useDistanceFormatter';
export { useDistanceOrigin, type DistanceOrigin } from './hooks/useDistanceOrigin';
export { stopNearMe } from './store/nearMeStore';
