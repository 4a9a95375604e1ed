import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands a place to the device's own map app. It rejects when there is none. */
export async function openInMaps(place: string): Promise<void> {
  const scheme = Platform.OS === 'ios' ? 'maps:' : 'geo:';
  await openURL(`${scheme}0,0?q=${encodeURIComponent(place)}`);
}
