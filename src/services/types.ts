import type { AppleSignInService } from './appleSignIn';
import type { FileStore } from './fileStore';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PushService } from './push';
import type { TokenStorage } from './tokenStorage';

/** Everything that needs a credential or a custom native build. The entry point supplies it. */
export interface Services {
  appleSignIn: AppleSignInService;
  fileStore: FileStore;
  location: LocationService;
  map: MapService;
  push: PushService;
  tokenStorage: TokenStorage;
}
