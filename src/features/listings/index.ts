export { findCachedSummary } from './api/findCachedSummary';
export { listingKeys } from './api/listingKeys';
export { CATEGORIES, CATEGORY_ICONS, getPinAppearance } from './categories';
export { ListingDetailSkeleton, MissingDetails } from './components/detail/DetailPlaceholders';
export { ListingDetailContent } from './components/detail/ListingDetailContent';
export { ListingDetailFrame } from './components/detail/ListingDetailFrame';
export { FormSkeleton } from './components/FormSkeleton';
export { ListingCard, ListingCardSkeletons } from './components/ListingCard';
export { ListingCover } from './components/ListingCover';
export { ListingGoneState } from './components/ListingGoneState';
export { ListingRow, ListingRowSkeletons } from './components/ListingRow';
export { StaleDataBanner } from './components/StaleDataBanner';
export { shareListing } from './externalLinks';
export { formatListingLocality } from './formatListingLocality';
export { useInlineWeekdayFormatter } from './hooks/useInlineWeekdayFormatter';
export { useListing } from './hooks/useListing';
export { useShareAction } from './hooks/useShareAction';
export { ISO_WEEKDAYS, parseMinuteOfDay } from './hours/weekTime';
export {
  isWholeListing,
  type Category,
  type Hours,
  type Listing,
  type ListingSummary,
} from './types';
