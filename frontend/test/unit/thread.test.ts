import { expect, test } from 'vitest';
import { caughtUpWith, merged, startedFrom } from '../../src/messages/thread';

const message = (seq) => ({
  id: `m${seq}`,
  conversationId: 'c',
  seq,
  clientId: `k${seq}`,
  senderId: 'u',
  text: 'Hello',
  createdAt: '2027-10-20T09:00:00.000Z',
});
const page = (numbers, lastSeq, rest = {}) => ({
  items: numbers.map(message),
  lastSeq,
  nextCursor: null,
  removedIds: [],
  ...rest,
});
const numbers = (thread) => thread.messages.map(({ seq }) => seq);

test('a gap holds the mark until it is filled, and repeats show once', () => {
  const gapped = merged(startedFrom(page([1], 1)), [message(3), message(3)]);
  expect(gapped.caughtUpTo).toBe(1);
  const filled = merged(gapped, [message(2)]);
  expect([numbers(filled), filled.caughtUpTo]).toEqual([[1, 2, 3], 3]);
});

test('catching up drops what was removed meanwhile, and steps over its number', () => {
  const thread = caughtUpWith(startedFrom(page([1, 2], 2)), page([3], 4, { removedIds: ['m1', 'm4'] }));
  expect([numbers(thread), thread.caughtUpTo]).toEqual([[2, 3], 4]);
});

test('a page with more to come moves the mark only to its own end', () => {
  expect(caughtUpWith(startedFrom(page([], 0)), page([1, 2], 9, { nextCursor: 'more' })).caughtUpTo).toBe(2);
});

test('a late copy does not bring a removed message back', () => {
  expect(numbers(merged(merged(startedFrom(page([], 0)), [], ['m1']), [message(1)]))).toEqual([]);
});
