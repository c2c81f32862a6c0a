import { FavoritesScreen } from '@/screens/directory/FavoritesScreen';
import { ListingDetailScreen } from '@/screens/directory/ListingDetailScreen';

import { RootStack } from '../RootStack';

export const directoryScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ListingDetail" component={ListingDetailScreen} />
    <RootStack.Screen name="Favorites" component={FavoritesScreen} />
  </RootStack.Group>
);
