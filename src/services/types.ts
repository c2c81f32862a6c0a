import type { AppleSignInService } from './appleSignIn';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { TokenStorage } from './tokenStorage';

/** Everything that needs a credential or a custom native build. The entry point supplies it. */
export interface Services {
  appleSignIn: AppleSignInService;
  location: LocationService;
  map: MapService;
  tokenStorage: TokenStorage;
}
