import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@/services';

// Left alone, NetInfo polls a Google address to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  // When the answer is unknown, the store gets its chance.
  isOnline: () =>
    NetInfo.refresh().then(
      ({ isConnected }) => isConnected !== false,
      () => true,
    ),
};
