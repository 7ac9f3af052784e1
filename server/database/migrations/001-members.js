import { sql } from "kysely";
import { scopeRows } from "../rowSecurity.js";

const TABLES = `
  create table installation (
    single boolean primary key default true check (single),
    wrapped_key bytea not null,
    epoch uuid not null
  );

  create table members (
    user_id uuid primary key,
    email_id uuid not null unique,
    sealed_email bytea not null,
    wrapped_key bytea not null,
    created_at timestamptz not null,
    last_change bigint not null default 0
  );

  create table sessions (
    user_id uuid not null references members on delete cascade,
    id uuid not null,
    token_hash bytea not null,
    sealed_device bytea not null,
    created_at timestamptz not null,
    last_seen_at timestamptz not null,
    primary key (user_id, token_hash)
  );

  create table codes (
    subject uuid primary key,
    code_hash uuid not null,
    wrong_tries integer not null,
    expires_at timestamptz not null
  );

  create table attempts (
    subject uuid not null,
    kind text not null,
    count integer not null,
    expires_at timestamptz not null,
    primary key (subject, kind)
  );`;

// Each sets the scope and reads in one round trip, since every request starts with them.
const FUNCTIONS = `
  create function enter_member(member uuid, writing boolean) returns setof members
  language plpgsql as $$ begin
    perform set_config('app.scope', member::text, true);
    if writing then
      return query select * from members where user_id = member for no key update;
    else
      return query select * from members where user_id = member;
    end if;
  end $$;

  create function find_session(member uuid, hash bytea)
  returns table (id uuid, created_at timestamptz, last_seen_at timestamptz)
  language plpgsql as $$ begin
    perform set_config('app.scope', member::text, true);
    return query
      select s.id, s.created_at, s.last_seen_at
      from members m left join sessions s on s.user_id = m.user_id and s.token_hash = hash
      where m.user_id = member;
  end $$;`;

export async function up(db) {
  await sql.raw(TABLES + FUNCTIONS).execute(db);
  await scopeRows(db, "members", ["user_id", "email_id"]);
  await scopeRows(db, "sessions");
  await scopeRows(db, "codes", ["subject"]);
  await scopeRows(db, "attempts", ["subject"]);
}
