import { onTestFinished } from 'vitest';
import { startClub } from './club';

/** An empty club that closes when the test ends. */
export async function emptyClub(options = {}) {
  const club = await startClub(options);
  onTestFinished(() => club.close());
  return club;
}

export async function peopledClub(options = {}) {
  const club = await emptyClub(options);
  return { club, ...(await club.cast()) };
}
