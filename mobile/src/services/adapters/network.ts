import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

/** Reports whether our own server can be reached. Returns the function that stops it. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/reachable`,
    async reachabilityTest({ status }) {
      // Android's own verdict on the internet overrides this test's, which NetInfo repeats only if it changes.
      if (status === 204) onChange(true);
      return status === 204;
    },
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onChange(false);
    else if (isInternetReachable !== null) onChange(isInternetReachable);
  });
}
