import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from './instance';
import { FALLBACK_LANGUAGE, isLanguage, type Language } from './languages';

const STORAGE_KEY = 'device:language';

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Activates the stored language, or else the first supported language of the device. */
export async function restoreLanguage(): Promise<void> {
  const storedCode = await AsyncStorage.getItem(STORAGE_KEY);
  const deviceCodes = getLocales().map((locale) => locale.languageCode);
  await i18n.changeLanguage([storedCode, ...deviceCodes].find(isLanguage) ?? FALLBACK_LANGUAGE);
}
