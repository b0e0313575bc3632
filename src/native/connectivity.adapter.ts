import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../core/devices';

/** Either flag is null while unknown, which counts as connected. */
function isConnected(state: NetInfoState) {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

/** Call once: `NetInfo.configure` drops every existing listener. */
export function createConnectivity(serverUrl: string): Connectivity {
  // On iOS the probe (HEAD, expecting 204) goes to a Google host by default.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health` });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isConnected(state))),
    refreshState() {
      NetInfo.refresh();
    },
  };
}
