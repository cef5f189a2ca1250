import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Tells whether the device has any link, now and at each change. Only an answer proves that the server can be reached. */
  watch: (listener: (linked: boolean) => void) => () => void;
  requestOptions: RequestInit;
}

// Left on, NetInfo would probe a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  requestOptions: {},
};
