import { sql } from "kysely";

/** The application's tables as `{ name, columns }`, in the order in which they were made. */
export async function tablesOf(db) {
  const { rows } = await sql`
      select relname as name,
        array(select attname::text from pg_attribute
              where attrelid = c.oid and attnum > 0 and not attisdropped order by attnum) as columns
      from pg_class c
      where relnamespace = current_schema()::regnamespace and relkind = 'r'
        and relname not like 'kysely%'
      order by oid`.execute(db);
  return rows;
}
