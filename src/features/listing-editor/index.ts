export { ListingEditor } from './components/ListingEditor';
export { ListingStatusNotice } from './components/ListingStatusNotice';
export { OwnListingCard } from './components/OwnListingCard';
export { OwnListingMenu } from './components/OwnListingMenu';
export { useOwnListings } from './hooks/useOwnListings';
