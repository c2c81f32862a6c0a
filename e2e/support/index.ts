export { expect } from '@playwright/test';

export { readBody } from '../../dev/seed/apiClient';
export type { ApiUser } from '../../dev/seed/users';
export { captureLoadStates } from './captureLoadStates';
export { captureScreen, captureWithAlert, captureWithHeading } from './captureScreen';
export type { Device } from './Device';
export { type OpenDevice, test } from './fixtures';
export { openTab } from './openTab';
export type { TestBackend } from './TestBackend';
export type { Translate } from './translator';
