import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/services';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe contacts a third party and is wrong after iOS resumes.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while it is unknown, which is no reason to drop the connection.
    onChange: (callback) =>
      NetInfo.addEventListener(({ isConnected }) => callback(isConnected !== false)),
  };
}
