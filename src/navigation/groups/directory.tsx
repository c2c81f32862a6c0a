import { RootStack } from '../RootStack';

export const directoryScreens = <RootStack.Group>{null}</RootStack.Group>;
