import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { queryClient, setTokenStorage, useSessionStore } from '@/api';
import { i18n } from '@/i18n';
import { clearUserData } from '@/lib/userData';

import { resetMockApi } from './mockApi';
import { memoryTokenStorage, resetTokenStorage } from './session';

// Retry delays would slow the tests, and garbage collection timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

setTokenStorage(memoryTokenStorage);

beforeEach(async () => {
  resetMockApi();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  resetTokenStorage();
  await clearUserData();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
