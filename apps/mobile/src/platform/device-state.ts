import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to React Query's managers, which the whole app reads. */
export function watchDeviceState(): void {
  // Left alone, NetInfo would poll an address at Google to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS reports no change of network that happened in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
