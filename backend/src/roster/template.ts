import { stringify } from 'csv-stringify/sync';

const CHILD = ['First name', 'Last name', 'Birth year', 'Squad'];
const GUARDIANS = ['Guardian 1 name', 'Guardian 1 email', 'Guardian 2 name', 'Guardian 2 email'];

/** No example row, which would be imported by anyone who forgot to delete it. The mark makes Excel keep to UTF-8. */
export const ROSTER_TEMPLATE = stringify([[...CHILD, ...GUARDIANS]], { bom: true, record_delimiter: 'windows' });
