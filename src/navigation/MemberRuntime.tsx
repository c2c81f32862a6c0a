import type { ReactElement } from 'react';

import { ChatRuntime } from '@/features/chat';
import { ReportSheetHost } from '@/features/reports';
import { AccountPrompts } from '@/screens/account/AccountPrompts';

/** The background work and app-wide sheets that exist while a member is signed in. */
export function MemberRuntime(): ReactElement {
  return (
    <>
      <AccountPrompts />
      <ReportSheetHost />
      <ChatRuntime />
    </>
  );
}
