import { useLocalSearchParams } from 'expo-router';

/** The ids in this screen's address. Anyone can write a link, so they come encoded and cannot steer a request elsewhere. */
export function useRouteIds<Ids extends Record<string, string | undefined>>(): Ids {
  const encode = (id: unknown): string => encodeURIComponent(String(id)).replaceAll('.', '_');
  const given = Object.entries(useLocalSearchParams()).filter(([, id]) => id !== undefined);
  return Object.fromEntries(given.map(([name, id]) => [name, encode(id)])) as Ids;
}
