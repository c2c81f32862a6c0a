import { RootStack } from '../RootStack';

export const moderationScreens = <RootStack.Group>{null}</RootStack.Group>;
