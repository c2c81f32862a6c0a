export { findCachedSummary } from './api/findCachedSummary';
export { listingKeys } from './api/listingKeys';
export { CATEGORIES, CATEGORY_ICONS, getPinAppearance } from './categories';
export { ListingDetailSkeleton, MissingDetails } from './components/detail/DetailPlaceholders';
export { ListingDetailContent } from './components/detail/ListingDetailContent';
export { ListingDetailFrame } from './components/detail/ListingDetailFrame';
export { ListingCard, ListingCardSkeletons } from './components/ListingCard';
export { ListingCover } from './components/ListingCover';
export { ListingRow } from './components/ListingRow';
export { StaleDataBanner } from './components/StaleDataBanner';
export { shareListing } from './externalLinks';
export { formatListingLocality } from './formatListingLocality';
export { useListing } from './hooks/useListing';
export { parseMinuteOfDay } from './hours/weekTime';
export {
  isWholeListing,
  type Category,
  type Hours,
  type Listing,
  type ListingSummary,
} from './types';
