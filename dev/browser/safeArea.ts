/**
 * Emulates a status bar and a home indicator. react-native-safe-area-context measures the padding
 * of an element styled with env(safe-area-inset-*), which is zero in a desktop browser.
 */
export function emulateSafeArea(): void {
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset-top'] { padding: 47px 0 34px !important; }`;
  document.head.append(style);
}
