import { OnboardingScreen } from '@/screens/account/OnboardingScreen';

import { RootStack } from '../RootStack';

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
  </RootStack.Group>
);
