import { View } from 'react-native';

import { RootStack } from '../RootStack';

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome">{() => <View />}</RootStack.Screen>
  </RootStack.Group>
);
