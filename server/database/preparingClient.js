import pg from "pg";

const MOST_PREPARED = 200;
const names = new Map();

/** Prepares each statement once per connection. Planning a short query costs more than running it. */
export class PreparingClient extends pg.Client {
  query(text, values, ...rest) {
    if (typeof text !== "string" || !values?.length) return super.query(text, values, ...rest);
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
    return super.query({ name: names.get(text), text, values }, ...rest);
  }
}
