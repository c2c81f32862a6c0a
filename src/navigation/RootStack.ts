import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/lib/routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
