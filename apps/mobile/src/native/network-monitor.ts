import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/services';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe contacts a third party and is wrong after iOS resumes.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(callback) {
      let previousType: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // Sockets do not survive a move between Wi-Fi and cellular.
        if (previousType !== undefined && previousType !== type) callback(false);
        previousType = type;
        // isConnected is null while it is unknown, which is no reason to drop the connection.
        callback(isConnected !== false);
      });
    },
  };
}
