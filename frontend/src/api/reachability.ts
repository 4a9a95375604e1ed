import { create } from 'zustand';
import { watchNetwork } from '@/device/network';

/** `connected` is the device's own word. `answering` is whether the last request reached the server. */
export const useReachability = create(() => ({ connected: true, answering: true }));

watchNetwork((connected) => useReachability.setState({ connected }));

export function useIsOffline(): boolean {
  return useReachability((state) => !state.connected || !state.answering);
}
