import type { ReactElement } from 'react';

import { useReducedMotion } from '@/theme';

import { accountScreens } from './groups/account';
import { authScreens } from './groups/auth';
import { chatScreens } from './groups/chat';
import { communityScreens } from './groups/community';
import { directoryScreens } from './groups/directory';
import { listingEditorScreens } from './groups/listingEditor';
import { moderationScreens } from './groups/moderation';
import { reviewsScreens } from './groups/reviews';
import { MemberRuntime } from './MemberRuntime';
import { RootStack } from './RootStack';
import { overrideStackRouter } from './stackRouter';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useSessionStage, type SessionStage } from './useSessionStage';

const SCREENS_BY_STAGE: Record<SessionStage, ReactElement> = {
  signedOut: authScreens,
  suspended: authScreens,
  onboarding: authScreens,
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
        UNSTABLE_router={overrideStackRouter}
      >
        {SCREENS_BY_STAGE[stage]}
      </RootStack.Navigator>
      {stage === 'member' && <MemberRuntime />}
    </>
  );
}
