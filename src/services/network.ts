import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Network } from './types';

/**
 * Wi-Fi without internet is offline. Android reports a network that it cannot identify or read as
 * disconnected, but that counts as online, because the next request will settle it.
 */
function isOnline({ type, isInternetReachable }: NetworkState): boolean {
  return type === NetworkStateType.UNKNOWN || isInternetReachable !== false;
}

export const network: Network = {
  getIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
