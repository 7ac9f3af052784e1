import { sql } from "kysely";

// A setting that has been reset reads as an empty string.
const SCOPE = "nullif(current_setting('app.scope', true), '')::uuid";
const IS_OPERATOR = "current_setting('app.operator', true) = 'on'";
export const PLAIN_ROLE = "habit_budget";

/** For migrations: a row shows only while one of these columns holds the transaction's scope. */
export async function scopeRows(db, table, columns = ["user_id"]) {
  const allowed = [...columns.map((column) => `${column} = ${SCOPE}`), IS_OPERATOR].join(" or ");
  const name = sql.table(table);
  await sql`alter table ${name} enable row level security, force row level security`.execute(db);
  await sql`create policy scoped on ${name} using (${sql.raw(allowed)})`.execute(db);
}

/** Lasts until the transaction ends. The scope is a user id, or the keyed id of an address. */
export async function enterScope(db, scope) {
  await sql`select set_config('app.scope', ${scope}, true)`.execute(db);
}

export async function becomeOperator(db) {
  await sql`select set_config('app.operator', 'on', true)`.execute(db);
}

/** Superusers see through row-level security, so their connections drop to a plain role. */
export const DROP_PRIVILEGES = `
  do $$ begin
    if (select rolsuper or rolbypassrls from pg_roles where rolname = current_user) then
      perform pg_advisory_xact_lock(hashtext('${PLAIN_ROLE}'));
      if not exists (select from pg_roles where rolname = '${PLAIN_ROLE}') then
        create role ${PLAIN_ROLE};
      end if;
      if not has_schema_privilege('${PLAIN_ROLE}', 'public', 'create') then
        grant usage, create on schema public to ${PLAIN_ROLE};
      end if;
      set role ${PLAIN_ROLE};
    end if;
  end $$`;
