export { ClusteredMap } from './components/ClusteredMap';
export { MapProgress } from './components/MapProgress';
export { MapThumbnail } from './components/MapThumbnail';
export type { PinAppearance } from './components/PinDisc';
export { PinPicker } from './components/PinPicker';
