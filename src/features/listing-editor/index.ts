export { ListingEditor } from './components/ListingEditor';
export { ListingStatusNotice } from './components/ListingStatusNotice';
export { OwnListingCard } from './components/OwnListingCard';
export { useDeleteListing } from './hooks/useDeleteListing';
export { useOwnListings } from './hooks/useOwnListings';
