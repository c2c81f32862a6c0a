export { ServicesContext, useServices } from './context';
export type { Services } from './types';
