import path from 'node:path';

export const DEV_DIRECTORY = __dirname;
export const ROOT_DIRECTORY = path.resolve(DEV_DIRECTORY, '..');
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
