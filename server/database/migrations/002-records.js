import { sql } from "kysely";
import { scopeRows } from "../rowSecurity.js";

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
  create index records_by_change on records (user_id, change);
  create index records_by_shelf on records (user_id, shelf, type, id) where shelf is not null;
  create index records_by_lookup on records (user_id, lookup, shelf) where lookup is not null;`;

export async function up(db) {
  await sql.raw(RECORDS).execute(db);
  await scopeRows(db, "records");
}
