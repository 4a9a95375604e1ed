import type { Push } from '@academy/contract/pushes';
import { expect, test } from 'vitest';
import { openInbox, type InboxMark } from '../../src/push/inbox';

const NOW = '2027-10-20T09:00:00.000Z';

function push(id: number, createdAt = NOW): Push {
  return {
    id,
    topic: 'feed',
    alert: true,
    title: 'Title',
    body: '',
    path: '/',
    subjectId: null,
    childId: null,
    createdAt,
  };
}

/** An inbox over an in-memory server whose pages hold two pushes. */
function setUp(onServer: Push[], mark: InboxMark | null) {
  const device = { mark, delivered: [] as number[] };
  const inbox = openInbox({
    mark,
    saveMark: (saved) => void (device.mark = saved),
    async fetchPushes(after) {
      const rest = after === null ? [...onServer].reverse() : onServer.filter(({ id }) => id > after);
      return { items: rest.slice(0, 2), nextCursor: rest.length > 2 ? 'more' : null };
    },
    deliver: ({ id }) => void device.delivered.push(id),
    since: Date.parse(NOW),
  });
  return { inbox, device };
}

test('a new sign-in hears only what was sent since it began', async () => {
  const { inbox, device } = setUp([push(1, '2027-10-01T09:00:00.000Z'), push(2)], null);
  await inbox.catchUp();
  await inbox.catchUp();
  expect(device.delivered).toEqual([2]);
});

test('a live push does not hide the gap before it, and nothing is heard twice', async () => {
  const { inbox, device } = setUp(
    [1, 2, 3, 4, 5].map((id) => push(id)),
    { caughtUpTo: 1, seenIds: [] },
  );
  inbox.receive(push(5));
  await Promise.all([inbox.catchUp(), inbox.catchUp()]);
  inbox.receive(push(5));
  expect(device.delivered).toEqual([5, 2, 3, 4]);
});

test('a push heard live is not heard again after a restart', async () => {
  const first = setUp([], { caughtUpTo: 0, seenIds: [] });
  first.inbox.receive(push(1));
  const { inbox, device } = setUp([push(1), push(2)], first.device.mark);
  await inbox.catchUp();
  expect(device.delivered).toEqual([2]);
});

test('signing out in mid-catch-up delivers and stores nothing', async () => {
  const mark = { caughtUpTo: 0, seenIds: [] };
  const { inbox, device } = setUp([push(1)], mark);
  const underWay = inbox.catchUp();
  inbox.close();
  await underWay;
  expect(device).toEqual({ mark, delivered: [] });
});
