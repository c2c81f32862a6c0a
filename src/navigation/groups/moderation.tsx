import { ModerationListingScreen } from '@/screens/moderation/ModerationListingScreen';
import { ModerationLogScreen } from '@/screens/moderation/ModerationLogScreen';
import { ModerationQueueScreen } from '@/screens/moderation/ModerationQueueScreen';

import { RootStack } from '../RootStack';

export const moderationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
    <RootStack.Screen name="ModerationListing" component={ModerationListingScreen} />
    <RootStack.Screen name="ModerationLog" component={ModerationLogScreen} />
  </RootStack.Group>
);
