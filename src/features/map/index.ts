export { ClusteredMap } from './components/ClusteredMap';
export { MapThumbnail } from './components/MapThumbnail';
export type { PinAppearance } from './components/PinDisc';
export { PinPicker } from './components/PinPicker';
