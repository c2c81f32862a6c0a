import type { Page } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs every refused or failed request, which tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Libraries report what a browser lacks or has turned on.
  /^Animated: `useNativeDriver` is not supported/,
  /^could not find scrollable ref!/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that receives the page's uncaught errors, console errors and warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', ({ stack, message }) => problems.push(stack || message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isIgnored) problems.push(message.text());
  });
  return problems;
}
