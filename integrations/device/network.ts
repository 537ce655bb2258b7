import NetInfo from '@react-native-community/netinfo';

// By default the library probes a third party. The app's own requests tell whether the relay is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
