import { pino, type DestinationStream, type Logger } from 'pino';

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

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: withoutPersonalData } },
    destination,
  );
}
