export { FavoriteButton } from './components/FavoriteButton';
export { useFavorites } from './hooks/useFavorites';
