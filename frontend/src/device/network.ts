import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { reportCrash } from './crashReports';
import { SERVER_URL } from './server';

// NetInfo would otherwise probe a Google address.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityTest: async (response) => response.ok });

/** iOS tells a sleeping app nothing, so one that was put away with no signal would wake still believing it had none. */
export async function rereadNetwork(): Promise<void> {
  await NetInfo.refresh().catch(reportCrash);
}

export function watchNetwork(onChange: (connected: boolean) => void): void {
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  AppState.addEventListener('change', (state) => state === 'active' && void rereadNetwork());
}
