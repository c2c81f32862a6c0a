export { api } from './client';
export { ApiError, getErrorMessage, hasErrorCode, isNotFoundError } from './errors';
export {
  getAuthorizationHeaders,
  getFileSource,
  resolveFileUrl,
  usePrivateFileResolver,
  usePrivateFileSource,
} from './files';
export { useFormSubmit } from './forms';
export { getApiUrl, setApiUrl } from './http';
export { subscribeToConnectivity, useIsOnline } from './query/connectivity';
export {
  updateCursorItems,
  useCursorQuery,
  type CursorPage,
  type CursorQuery,
} from './query/cursorQuery';
export { getLoadError } from './query/loadError';
export { startQueryPersistence } from './query/persistence';
export { queryClient } from './query/queryClient';
export { getValidAccessToken } from './session/accessToken';
export { clearSession, restoreSession, setCurrentUser, startSession } from './session/lifecycle';
export { reloadCurrentUser } from './session/reloadCurrentUser';
export { startRevocationRetries } from './session/revocations';
export { signOut } from './session/signOut';
export { setTokenStorage } from './session/storage';
export {
  dismissSessionNotice,
  getCurrentUser,
  useCurrentUser,
  useSessionStore,
} from './session/store';
export type {
  AuthSession,
  CurrentUser,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Schemas,
} from './types';
