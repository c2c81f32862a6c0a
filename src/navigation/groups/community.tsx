import { ActiveNearbyScreen } from '@/screens/community/ActiveNearbyScreen';
import { BlockedUsersScreen } from '@/screens/community/BlockedUsersScreen';
import { FollowListScreen } from '@/screens/community/FollowListScreen';
import { MemberProfileScreen } from '@/screens/community/MemberProfileScreen';
import { MemberSearchScreen } from '@/screens/community/MemberSearchScreen';
import { NewThreadScreen } from '@/screens/forum/NewThreadScreen';
import { ThreadScreen } from '@/screens/forum/ThreadScreen';

import { RootStack } from '../RootStack';

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MemberProfile" component={MemberProfileScreen} />
    <RootStack.Screen name="FollowList" component={FollowListScreen} />
    <RootStack.Screen name="MemberSearch" component={MemberSearchScreen} />
    <RootStack.Screen name="ActiveNearby" component={ActiveNearbyScreen} />
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <RootStack.Screen name="Thread" component={ThreadScreen} />
    <RootStack.Screen name="NewThread" component={NewThreadScreen} />
  </RootStack.Group>
);
