import { ListingEditorScreen } from '@/screens/listing-editor/ListingEditorScreen';
import { MyListingsScreen } from '@/screens/listing-editor/MyListingsScreen';
import { VerificationRequestScreen } from '@/screens/listing-editor/VerificationRequestScreen';

import { RootStack } from '../RootStack';

export const listingEditorScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ListingEditor" component={ListingEditorScreen} />
    <RootStack.Screen name="MyListings" component={MyListingsScreen} />
    <RootStack.Screen name="VerificationRequest" component={VerificationRequestScreen} />
  </RootStack.Group>
);
