import { RootStack } from '../RootStack';

export const chatScreens = <RootStack.Group>{null}</RootStack.Group>;
