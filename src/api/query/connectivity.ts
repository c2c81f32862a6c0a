import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// `isInternetReachable` is ignored: Android reports false on slow networks that do work.
function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function readNetworkState(): void {
  getNetworkStateAsync().then(applyNetworkState, () => onlineManager.setOnline(true));
}

/** Feeds the network and foreground state to TanStack Query. Returns the unsubscribe function. */
export function subscribeToConnectivity(): () => void {
  readNetworkState();
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // Network events are not delivered while the app is suspended.
    if (status === 'active') readNetworkState();
    focusManager.setFocused(status === 'active');
  });

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
