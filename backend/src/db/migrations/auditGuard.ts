import { sql, type Kysely } from 'kysely';
import { isSqlite } from '../columns';

const REFUSAL = `'The audit log is append-only.'`;

const ON_SQLITE = [
  `create trigger audit_no_update before update on audit begin select raise(abort, ${REFUSAL}); end`,
  `create trigger audit_no_delete before delete on audit begin select raise(abort, ${REFUSAL}); end`,
  // "Insert or replace" removes the old row without firing the delete trigger.
  `create trigger audit_no_replace before insert on audit when exists (select 1 from audit where id = new.id)
     begin select raise(abort, ${REFUSAL}); end`,
];

const ON_POSTGRES = [
  `create function audit_refuse() returns trigger language plpgsql as $$ begin raise exception ${REFUSAL}; end $$`,
  `create trigger audit_no_change before update or delete or truncate on audit
     for each statement execute function audit_refuse()`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of isSqlite(db) ? ON_SQLITE : ON_POSTGRES) await sql.raw(statement).execute(db);
}
