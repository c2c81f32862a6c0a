import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { SuspendedScreen } from '@/screens/account/SuspendedScreen';

import { RootStack } from '../RootStack';

export const suspendedScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Suspended" component={SuspendedScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
