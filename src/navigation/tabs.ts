import type { ComponentType } from 'react';

import type { TabParamList } from '@/lib/routes';
import { MessagesScreen } from '@/screens/chat/MessagesScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

export const TAB_SCREENS: Record<keyof TabParamList, ComponentType> = {
  Directory: DirectoryScreen,
  Community: CommunityScreen,
  Messages: MessagesScreen,
  Profile: ProfileScreen,
};
