import './preview.css';

import { preventClippedViewScrolling } from './clippedViews';
import { emulateFontScale } from './fontScale';
import { supportNativeFileParts } from './formData';
import { preventStaleLayoutHandlers } from './layoutHandlers';
import { installPolyfills } from './polyfills';
import { emulateSafeArea } from './safeArea';

/** Expo's own web link opens Metro's port, which does not serve the API. */
function redirectToProxy(): void {
  const proxyPort = process.env.EXPO_PUBLIC_PROXY_PORT;
  if (proxyPort && window.location.port !== proxyPort) window.location.port = proxyPort;
}

/** Applies the browser fixes, and the emulation that `?safeArea&fontScale=2` selects. */
export function configureBrowserPreview(): void {
  redirectToProxy();
  installPolyfills();
  supportNativeFileParts();
  preventClippedViewScrolling();
  preventStaleLayoutHandlers();

  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has('safeArea')) emulateSafeArea();

  const fontScale = Number(parameters.get('fontScale')) || 1;
  if (fontScale !== 1) emulateFontScale(fontScale);
}
