import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkWatcher } from '../../src/services/device';

/** "Online" means that our own backend answers; NetInfo's default probe would call a third party. */
export function watchNetwork(serverUrl: string): NetworkWatcher {
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    watch(listener) {
      let last: boolean | undefined;
      return addEventListener(({ isConnected, isInternetReachable }) => {
        const online = isConnected !== false && isInternetReachable !== false;
        if (online !== last) listener(online);
        last = online;
      });
    },
  };
}
