import type { Services } from '../types';
import { nativeAppleSignIn } from './appleSignIn';
import { secureTokenStorage } from './tokenStorage';

export const nativeServices: Services = {
  appleSignIn: nativeAppleSignIn,
  tokenStorage: secureTokenStorage,
};
