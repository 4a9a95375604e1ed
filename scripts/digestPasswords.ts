import { readFileSync, writeFileSync } from 'node:fs';
import { MIN_PASSWORD_LENGTH } from '@academy/contract/auth';
import { passwordDigest } from '../backend/src/auth/passwordDigest';

// Rewrites the bundled list of leaked passwords from a list on standard input, one to a line.
const allowed = readFileSync(0, 'utf8')
  .split(/\r?\n/)
  .filter((password) => [...password].length >= MIN_PASSWORD_LENGTH);
const digests = [...new Set(allowed.map(passwordDigest))].sort();
writeFileSync(
  'backend/src/auth/leakedPasswords.ts',
  `// Written by scripts/digestPasswords.ts. docs/signing-in.md credits the list.\nexport const LEAKED_DIGESTS: string =\n  '${digests.join(' ')}';\n`,
);
console.log(`${allowed.length} passwords gave ${digests.length} digests.`);
