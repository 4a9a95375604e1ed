import pino, { type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an error's kind, codes and place in the source. Its message and other fields are left out, because database
 * and mail errors quote the rows and addresses that they failed on.
 */
function withoutPersonalData(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, syscall, responseCode, constraint } = error as Error & Record<string, unknown>;
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stack = lines.filter((line) => /^ {4}at /.test(line)).map((line) => line.trim());
  return { type: error.constructor.name, code, syscall, responseCode, constraint, stack };
}

const MAX_UNWRITTEN_BYTES = 1_000_000;

/** A log that cannot be written, on a full disk say, waits or is dropped. It must not stop the server. */
function standardOutput(): DestinationStream {
  return pino.destination({ dest: 1, sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);
}

export function createLogger(level: string, destination = standardOutput()): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: withoutPersonalData } },
    destination,
  );
}
