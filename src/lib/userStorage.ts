import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

/** AsyncStorage for data that belongs to the signed-in user; `clearUserData` erases all of it. */
export const userStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(KEY_PREFIX + key),
};

export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
