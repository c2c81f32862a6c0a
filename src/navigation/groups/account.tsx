import { AboutScreen } from '@/screens/settings/AboutScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '@/screens/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { RootStack } from '../RootStack';

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
