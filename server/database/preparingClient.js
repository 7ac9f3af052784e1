import pg from "pg";

const MOST_PREPARED = 200;
const names = new Map();

/** Prepares each statement once per connection. Planning a short query costs more than running it. */
export class PreparingClient extends pg.Client {
  constructor(config) {
    super({ ...config, pipeline: true });
  }

  query(text, values) {
    if (!values?.length) return super.query(text);
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `s${names.size}`);
    return new Promise((resolve, reject) => {
      const answer = (error, result) => (error ? reject(error) : resolve(result));
      super.query(Object.assign(new pg.Query(text, values, answer), { name: names.get(text) }));
    });
  }

  /** Sends statements, each `{ text, values }`, in one round trip. Gives the last one's result. */
  async queryTogether(statements) {
    const { stream } = this.connection;
    stream.cork();
    const answers = statements.map(({ text, values }) => this.query(text, values));
    stream.uncork();
    return (await Promise.all(answers)).at(-1);
  }
}
