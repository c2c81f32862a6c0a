import './preview.css';

import { emulateFontScale } from './fontScale';
import { emulateSafeArea } from './safeArea';
import { supportNativeFileParts } from './formData';
import { installPolyfills } from './polyfills';

/** Applies the browser fixes, and the emulation that `?safeArea&fontScale=2` selects. */
export function configureBrowserPreview(): void {
  installPolyfills();
  supportNativeFileParts();

  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has('safeArea')) emulateSafeArea();

  const fontScale = Number(parameters.get('fontScale')) || 1;
  if (fontScale !== 1) emulateFontScale(fontScale);
}
