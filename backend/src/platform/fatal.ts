const ADVICE: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Stop what is using it, or set PORT to another.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
  EACCES: 'Check that this user may write to DATA_DIR and listen on PORT.',
  ECONNREFUSED: 'Check that the database at DATABASE_URL is running.',
};

/** Ends a command that cannot go on, with the cause in words and no stack trace. */
export function exitWith(error: unknown): never {
  const { message, code = '' } = error as NodeJS.ErrnoException;
  console.error([message, ADVICE[code]].filter(Boolean).join('\n'));
  process.exit(1);
}
