import type { ComponentType } from 'react';

import type { TabParamList } from '@/lib/routes';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

export const TAB_SCREENS: Record<keyof TabParamList, ComponentType> = {
  Directory: () => null,

  Community: () => null,

  Messages: () => null,

  Profile: ProfileScreen,
};
