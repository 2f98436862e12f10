import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

/** Reports whether our own server can be reached. Returns the function that stops it. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/reachable`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onChange(false);
    else if (isInternetReachable !== null) onChange(isInternetReachable);
  });
}
