import type NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../services/dependencies';

type NetInfoLibrary = Pick<typeof NetInfo, 'configure' | 'addEventListener'>;

export function createNetworkMonitor(netInfo: NetInfoLibrary): NetworkMonitor {
  // The default configuration polls a Google host on iOS. `configure` drops existing listeners.
  netInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown, which must not hold back an upload.
    subscribe: listener =>
      netInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
