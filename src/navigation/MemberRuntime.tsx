import type { ReactElement } from 'react';

/** The background work and app-wide sheets that exist while a member is signed in. */
export function MemberRuntime(): ReactElement {
  return <></>;
}
