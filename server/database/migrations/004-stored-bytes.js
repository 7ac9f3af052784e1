import { sql } from "kysely";

// What each member stores: see records/room.js.
const STORED_BYTES = `
  alter table members add stored_bytes bigint not null default 0;
  update members set stored_bytes = (
    select coalesce(sum(octet_length(sealed) + 400), 0) from records where user_id = members.user_id
  );`;

export async function up(db) {
  await sql.raw(STORED_BYTES).execute(db);
}
