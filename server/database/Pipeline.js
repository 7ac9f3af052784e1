import { Kysely, PostgresDialect } from "kysely";

/**
 * Transactions in few round trips. A statement, `{ text, values }`, whose answer nobody needs waits
 * for the next one that is sent, and fails with it. A connection is held from a transaction's first
 * round trip to its end. Await each call before the next.
 */
export class Pipeline {
  #database;
  #opening;
  #client = null;
  #waiting = [];

  /** `opening()` gives the statements that begin a transaction. */
  constructor(database, opening) {
    this.#database = database;
    this.#opening = opening;
  }

  /** Kysely, on the same transaction. */
  get db() {
    const client = { query: (text, values) => this.query({ text, values }), release() {} };
    return new Kysely({ dialect: new PostgresDialect({ pool: { connect: () => client } }) });
  }

  get hasBegun() {
    return this.#client !== null || this.#waiting.length > 0;
  }

  /** Whether anyone else holds a connection or waits for one. */
  get hasCompany() {
    return this.#database.demand() > (this.#client ? 1 : 0);
  }

  queue(statement) {
    this.#waiting.push(statement);
  }

  query(statement) {
    this.queue(statement);
    return this.send();
  }

  /** Sends what waits, and gives the last result. `meanwhile()` runs while the database works. */
  async send(meanwhile = () => {}) {
    if (!this.#client) {
      this.#client = await this.#database.connect();
      this.#waiting.unshift(...this.#opening());
    }
    const answer = this.#client.queryTogether(this.#waiting.splice(0));
    try {
      meanwhile();
    } finally {
      await answer;
    }
    return answer;
  }

  async commit(meanwhile) {
    if (!this.hasBegun) return;
    this.queue({ text: "commit" });
    const { command } = await this.send(meanwhile);
    // This is how PostgreSQL answers once any statement has failed.
    if (command === "ROLLBACK") throw new Error("The transaction was aborted");
    this.#release();
  }

  /** Never fails: a lost connection has rolled back already. */
  async rollback() {
    this.#waiting = [];
    const lost = await this.#client?.query("rollback").then(
      () => false,
      () => true,
    );
    this.#release(lost);
  }

  #release(discard = false) {
    this.#client?.release(discard);
    this.#client = null;
  }
}
