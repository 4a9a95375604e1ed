import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server';

// NetInfo would otherwise probe a Google address.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityTest: async (response) => response.ok });

export function watchNetwork(onChange: (connected: boolean) => void): void {
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
