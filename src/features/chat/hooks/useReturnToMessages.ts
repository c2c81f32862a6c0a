import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to Messages, unless the user has already left the screen. */
export function useReturnToMessages(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Messages' });
  };
}
