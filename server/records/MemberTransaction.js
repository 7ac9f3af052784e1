import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { Pipeline } from "../database/Pipeline.js";
import { signedOut } from "../errors.js";
import { forgetUndo, keepUndo, SKIP_FLUSH, undoUnfinished } from "./undo.js";

/** PostgreSQL's own code for a write in a read-only transaction. */
export const NEEDS_WRITING = "25006";

const LONGEST_GIVEN_MS = 8;
const BEGIN_WRITING = { text: "begin" };
const BEGIN_READING = { text: "begin isolation level repeatable read read only" };

/** A transaction in one member's row-level scope, with their keys and, for writing, their lock. */
export class MemberTransaction {
  #embedded;
  #keyring;
  #writing;
  #firstChange;
  #undoable = false;

  /** A `wary` one takes no record to be new. */
  constructor({ database, keyring }, userId, { writing, wary = false }) {
    this.#embedded = database.embedded;
    this.#keyring = keyring;
    this.#writing = writing;
    this.wary = wary;
    this.userId = userId;
    this.pipeline = new Pipeline(database, () => this.#opening());
  }

  async run(work) {
    try {
      await this.#open();
      const result = await work();
      if (this.#undoable) this.pipeline.queue(forgetUndo(this.userId));
      await this.pipeline.commit();
      return result;
    } catch (error) {
      await this.pipeline.rollback();
      throw error;
    }
  }

  checkWritable() {
    if (!this.#writing) throw Object.assign(new Error("Read only"), { code: NEEDS_WRITING });
  }

  /** What was saved before this stands by itself, and may be committed without what follows. */
  startWork() {
    if (!this.#undoable) this.#firstChange = this.lastChange;
  }

  beginLongWrite() {
    if (!this.#embedded || !this.#isUnwritten) return;
    this.#undoable = true;
    this.pipeline.queue(keepUndo(this.userId, this.#firstChange));
  }

  /**
   * Sends what has been saved and lets other requests run. On the embedded database it also gives
   * them the connection, unless that would commit half a write. Gives what `meanwhile()` does.
   */
  async pause(meanwhile = () => {}) {
    const { pipeline } = this;
    let result;
    const work = () => (result = meanwhile());
    if (!pipeline.hasBegun) work();
    else if (!this.#undoable) await pipeline.send(work);
    else {
      pipeline.queue(SKIP_FLUSH);
      await pipeline.commit(work);
    }
    await this.#giveWay();
    return result;
  }

  // A request needs a turn for each of its round trips, so those under way get a little time.
  async #giveWay() {
    await nextTurn();
    const { pipeline } = this;
    if (this.#embedded && pipeline.hasCompany) {
      if (pipeline.hasBegun && !this.#isUnwritten) return;
      await pipeline.commit();
    }
    const until = performance.now() + LONGEST_GIVEN_MS;
    while (pipeline.hasCompany && performance.now() < until) await sleep(1);
  }

  /** Whether a commit now would hold none of the work. */
  get #isUnwritten() {
    return this.lastChange === this.#firstChange;
  }

  #opening() {
    const { userId } = this;
    return [
      this.#writing ? BEGIN_WRITING : BEGIN_READING,
      { text: "select * from enter_member($1, $2)", values: [userId, this.#writing] },
      ...(this.#undoable ? [keepUndo(userId, this.#firstChange)] : []),
    ];
  }

  async #open() {
    let [row] = (await this.pipeline.send()).rows;
    if (!row) throw signedOut();
    if (row.undo_after !== null) {
      this.checkWritable();
      row = await undoUnfinished(this, row.undo_after);
    }
    this.row = row;
    this.keys = this.#keyring.memberKeys(row);
    this.lastChange = Number(row.last_change);
    this.storedBytes = Number(row.stored_bytes);
    /** The member's last change as it was found. */
    this.foundChange = this.#firstChange = this.lastChange;
  }
}
