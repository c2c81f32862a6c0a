import { RootStack } from '../RootStack';

export const reviewsScreens = <RootStack.Group>{null}</RootStack.Group>;
