import { useCallback, useEffect, useMemo } from 'react';

import { createAuthorizationHeaders, getApiUrl } from './http';
import { getValidAccessToken } from './session/accessToken';
import { useSessionStore } from './session/store';

export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

function isServerPath(path: string): boolean {
  return path.startsWith('/');
}

/** Makes a server path such as `/files/<id>/thumbnail` absolute. A full URI is left unchanged. */
export function resolveFileUrl(path: string): string {
  return isServerPath(path) ? getApiUrl() + path : path;
}

/** The image source of a public file: an avatar or a listing photo. */
export function getFileSource(path: string): FileSource {
  return { uri: resolveFileUrl(path) };
}

export async function getAuthorizationHeaders(): Promise<{ Authorization: string }> {
  return createAuthorizationHeaders(await getValidAccessToken());
}

/** Returns a resolver for files that need the bearer token: chat images and proof documents. */
export function usePrivateFileResolver(): (path: string) => FileSource {
  const accessToken = useSessionStore((state) => state.tokens?.accessToken);

  // An image request cannot refresh on 401, and any render may start one: a recycled row or an
  // opened viewer. Offline, the refresh fails and the disk cache serves.
  useEffect(() => {
    getValidAccessToken().catch(() => undefined);
  });

  return useCallback(
    (path) =>
      accessToken && isServerPath(path)
        ? {
            ...getFileSource(path),
            headers: createAuthorizationHeaders(accessToken),
            cacheKey: path,
          }
        : getFileSource(path),
    [accessToken],
  );
}

export function usePrivateFileSource(path: string): FileSource {
  const resolveFile = usePrivateFileResolver();
  return useMemo(() => resolveFile(path), [resolveFile, path]);
}
