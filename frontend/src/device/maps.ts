import { Linking, Platform } from 'react-native';

/** Hands a place to the device's own map app. It rejects when there is none. */
export async function openInMaps(place: string): Promise<void> {
  const search = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  await Linking.openURL(`${search}?q=${encodeURIComponent(place)}`);
}
