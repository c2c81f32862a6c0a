/** Path prefixes under which the proxy serves the backend on the app's own origin. */
export const API_PATH = '/api';
export const APPLE_PATH = '/apple';
