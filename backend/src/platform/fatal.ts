const LISTENING_ADVICE: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Stop what is using it, or set PORT to another.',
  EACCES: 'This user may not listen on that port. Set PORT to 1024 or above.',
};

function adviceOn({ code = '', syscall }: NodeJS.ErrnoException): string | undefined {
  if (syscall === 'listen') return LISTENING_ADVICE[code] ?? 'Set HOST to an address of this machine.';
  if (code === 'ENOSPC' || code === 'SQLITE_FULL') return 'The disk is full. Make room, then try again.';
  if (code === 'EACCES' || code === 'SQLITE_READONLY') return 'Run this as the user who owns DATA_DIR and its files.';
}

/** Ends a command that cannot go on, with the cause in words and no stack trace. */
export function exitWith(error: unknown): never {
  const failure = error as NodeJS.ErrnoException;
  console.error([failure.message, adviceOn(failure)].filter(Boolean).join('\n'));
  process.exit(1);
}
