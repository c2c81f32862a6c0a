import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { community } from './community';
import { directory } from './directory';
import { favorites } from './favorites';
import { forum } from './forum';
import { listingEditor } from './listingEditor';
import { listings } from './listings';
import { localities } from './localities';
import { map } from './map';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { nearMe } from './nearMe';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { releaseNotes } from './releaseNotes';
import { reports } from './reports';
import { reviews } from './reviews';
import { settings } from './settings';
import { tutorial } from './tutorial';
import { ui } from './ui';
import { uploads } from './uploads';
import { verification } from './verification';

export const fr = {
  account,
  auth,
  chat,
  common,
  community,
  directory,
  favorites,
  forum,
  listingEditor,
  listings,
  localities,
  map,
  moderation,
  navigation,
  nearMe,
  onboarding,
  profile,
  releaseNotes,
  reports,
  reviews,
  settings,
  tutorial,
  ui,
  uploads,
  verification,
};
