import { RootStack } from '../RootStack';

export const listingEditorScreens = <RootStack.Group>{null}</RootStack.Group>;
