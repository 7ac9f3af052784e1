import { sql } from "kysely";

// With the member's last change beside the session, an idle sync takes one query.
const FIND_SESSION = `
  drop function find_session;
  create function find_session(member uuid, hash bytea)
  returns table (id uuid, created_at timestamptz, last_seen_at timestamptz, last_change bigint)
  language plpgsql as $$ begin
    perform set_config('app.scope', member::text, true);
    return query
      select s.id, s.created_at, s.last_seen_at, m.last_change
      from members m left join sessions s on s.user_id = m.user_id and s.token_hash = hash
      where m.user_id = member;
  end $$;`;

export async function up(db) {
  await sql.raw(FIND_SESSION).execute(db);
}
