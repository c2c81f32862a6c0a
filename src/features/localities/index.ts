export { LocalityPickerSheet } from './components/LocalityPickerSheet';
export { LocalityRow } from './components/LocalityRow';
export { useGeocodeSuggestions } from './hooks/useGeocodeSuggestions';
export type { Locality } from './types';
