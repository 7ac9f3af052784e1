import { sql } from "kysely";
import { scopeRows } from "../rowSecurity.js";

// Each index is partial, so that only the queries that it is meant for can use it.
// There is no foreign key to members: its check would run once for every imported row.
const RECORDS = `
  create table records (
    user_id uuid not null,
    type text collate "C" not null,
    id uuid not null,
    shelf integer,
    change bigint not null,
    lookup uuid,
    sealed bytea not null,
    primary key (user_id, type, id)
  );
  alter table records alter sealed set storage external;
  create index records_by_change on records (user_id, change) where change > 0;
  create index records_by_shelf on records (user_id, shelf, type, id) where shelf is not null;
  create index records_by_lookup on records (user_id, lookup, shelf) where lookup is not null;`;

// What a long write has replaced so far: see records/undo.js.
const REPLACED_RECORDS = `
  create table replaced_records (like records, primary key (user_id, type, id));
  alter table members add undo_after bigint;

  create function keep_replaced() returns trigger language plpgsql as $$ begin
    insert into replaced_records select old.* on conflict do nothing;
    return null;
  end $$;
  create trigger keep_replaced after update on records for each row
    when (current_setting('app.keeping_replaced', true) = 'on') execute function keep_replaced();`;

export async function up(db) {
  await sql.raw(RECORDS + REPLACED_RECORDS).execute(db);
  await scopeRows(db, "records");
  await scopeRows(db, "replaced_records");
}
