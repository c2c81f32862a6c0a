import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ui';
import { AccountSync } from '@/features/account';
import { CameraHost } from '@/features/uploads';
import { useReducedMotion } from '@/theme';

import { accountScreens } from './groups/account';
import { authScreens } from './groups/auth';
import { chatScreens } from './groups/chat';
import { communityScreens } from './groups/community';
import { directoryScreens } from './groups/directory';
import { listingEditorScreens } from './groups/listingEditor';
import { moderationScreens } from './groups/moderation';
import { onboardingScreens } from './groups/onboarding';
import { reviewsScreens } from './groups/reviews';
import { suspendedScreens } from './groups/suspended';
import { MemberRuntime } from './MemberRuntime';
import { RootStack } from './RootStack';
import { overrideStackRouter } from './stackRouter';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useSessionStage, type SessionStage } from './useSessionStage';

const SCREENS_BY_STAGE: Record<SessionStage, ReactElement> = {
  signedOut: authScreens,
  suspended: suspendedScreens,
  onboarding: onboardingScreens,
  member: (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {chatScreens}
      {communityScreens}
      {directoryScreens}
      {listingEditorScreens}
      {moderationScreens}
      {reviewsScreens}
    </>
  ),
};

export function RootNavigator(): ReactElement {
  const stage = useSessionStage();
  const isMotionReduced = useReducedMotion();
  useDeepLinks(stage === 'member');

  return (
    <>
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ErrorBoundary>
        )}
        UNSTABLE_router={overrideStackRouter}
      >
        {/* The key also removes a route that two stages share. */}
        <RootStack.Group navigationKey={stage}>{SCREENS_BY_STAGE[stage]}</RootStack.Group>
      </RootStack.Navigator>
      {stage !== 'signedOut' && <AccountSync />}
      {stage !== 'signedOut' && <CameraHost />}
      {stage === 'member' && <MemberRuntime />}
    </>
  );
}
