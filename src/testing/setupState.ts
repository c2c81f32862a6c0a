import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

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

// By default, query results reach components from a timer, which runs after act() has ended.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// The default of one second is too short for a debounced search on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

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
