import { randomKey } from '@/device/randomKey';
import { onSignOut } from '@/session/store';
import { refusalOf } from './failures';

interface Write {
  method: string;
  url: string;
  data?: object;
}

/** Writes that may have landed unheard, by what they say. */
const unanswered = new Map<string, Write & { key: string }>();

onSignOut(() => unanswered.clear());

const addsRecord = ({ method, url }: Write): boolean => method === 'POST' && url.lastIndexOf('/') === 0;

/** Only a change to a record of its kind, or to whom it belongs, undoes an addition. Anything may undo the rest. */
function mayUndo(later: Write, earlier: Write): boolean {
  return !addsRecord(earlier) || [earlier.url, '/children', '/families'].some((url) => later.url.startsWith(`${url}/`));
}

/** After Going and then Not going, Going is a new write and must not get the first one's reply. */
export function forgetUndoneBy(later: Write): void {
  for (const [signature, earlier] of unanswered) if (mayUndo(later, earlier)) unanswered.delete(signature);
}

/** A write that is sent again for want of an answer has the same key, so it takes effect once. */
export async function withRetryKey<Answer>(write: Write, send: (key: string) => Promise<Answer>): Promise<Answer> {
  const signature = JSON.stringify(write);
  const key = unanswered.get(signature)?.key ?? randomKey();
  forgetUndoneBy(write);
  // Noted before it goes, since the write that undoes it may not wait for it to fail.
  unanswered.set(signature, { ...write, key });
  let answered = true;
  try {
    return await send(key);
  } catch (error) {
    answered = refusalOf(error) !== null;
    throw error;
  } finally {
    if (answered && unanswered.get(signature)?.key === key) unanswered.delete(signature);
  }
}
