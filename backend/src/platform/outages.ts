import { MINUTE_MS } from '@academy/contract/time';
import type { Logger } from 'pino';
import { busy, Refusal } from './refusals';

/** A fault of the machine and not of the code, which passes without a restart. */
interface Outage {
  refusal: Refusal;
  /** For the operator's log. */
  advice: string;
}

const STORAGE_FULL: Outage = {
  refusal: new Refusal(
    507,
    'storage_full',
    'The club’s storage is full, so this was not saved. Tell the club, and try again later.',
  ),
  advice: 'the database cannot be written: make room on its disk, or check the disk and any quota',
};

const DATABASE_AWAY: Outage = {
  refusal: new Refusal(503, 'unavailable', 'The club’s database is not answering. Try again in a moment.'),
  advice: 'the database is not answering: check that PostgreSQL is running and can be reached',
};

const DATABASE_LOCKED: Outage = {
  refusal: busy(),
  advice: 'the database is locked: let the other program that is writing to it finish',
};

// SQLite reports a quota or a limit on file size as a failed write.
const FULL_CODES = /^(ENOSPC|EDQUOT|53100|SQLITE_FULL|SQLITE_IOERR_(WRITE|FSYNC|SHMSIZE))$/;
const AWAY_CODES = /^(08...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// pg gives these no code.
const AWAY_WORDS = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

function outageBehind(error: unknown): Outage | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  if (FULL_CODES.test(code)) return STORAGE_FULL;
  if (/^SQLITE_BUSY/.test(code)) return DATABASE_LOCKED;
  return syscall === 'connect' || AWAY_CODES.test(code) || AWAY_WORDS.test(message) ? DATABASE_AWAY : undefined;
}

const lastLogged = new WeakMap<Logger, Map<Outage, number>>();

/** If an outage caused this error, answers with its refusal. It is logged once a minute, however much it fails. */
export function noteOutage(err: unknown, log: Logger): Refusal | undefined {
  const outage = outageBehind(err);
  if (!outage) return undefined;
  const logged = lastLogged.get(log) ?? new Map<Outage, number>();
  if (performance.now() - (logged.get(outage) ?? -Infinity) > MINUTE_MS) {
    lastLogged.set(log, logged.set(outage, performance.now()));
    log.error({ err }, outage.advice);
  }
  return outage.refusal;
}
