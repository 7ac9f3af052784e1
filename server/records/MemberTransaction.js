import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { signedOut } from "../errors.js";
import { forgetUndo, keepUndo, skipFlush, undoUnfinished } from "./undo.js";

/** PostgreSQL's own code for a write in a read-only transaction. */
export const NEEDS_WRITING = "25006";

/** A transaction in one member's row-level scope, with their keys and, for writing, their lock. */
export class MemberTransaction {
  #database;
  #keyring;
  #writing;
  #firstChange;
  #undoable = false;

  constructor({ database, keyring }, userId, writing) {
    this.#database = database;
    this.#keyring = keyring;
    this.#writing = writing;
    this.userId = userId;
  }

  async run(work) {
    try {
      await this.#open();
      const result = await work();
      if (this.#undoable) await forgetUndo(this);
      await this.#end("commit");
      return result;
    } catch (error) {
      // A lost connection has rolled back already, and the first error is the one that matters.
      await this.#end("rollback").catch(() => {});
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

  async beginLongWrite() {
    if (!this.#database.embedded || this.lastChange !== this.#firstChange) return;
    this.#undoable = true;
    await keepUndo(this, this.#firstChange);
  }

  /** On the embedded database this gives the connection up, unless that would commit half a write. */
  async pause() {
    const releasing =
      this.#database.embedded && (this.#undoable || this.lastChange === this.#firstChange);
    if (releasing && this.#undoable) await skipFlush(this);
    if (releasing) await this.#end("commit");
    await nextTurn();
    if (!releasing) return;
    await this.#begin();
    if (this.#undoable) await keepUndo(this, this.#firstChange);
  }

  async #open() {
    const row = await this.#begin();
    if (row.undo_after !== null) {
      this.checkWritable();
      await undoUnfinished(this, row.undo_after);
    }
    this.row = row;
    this.keys = this.#keyring.memberKeys(row);
    this.lastChange = this.#firstChange = Number(row.undo_after ?? row.last_change);
  }

  async #begin() {
    const starting = this.#database.db.startTransaction();
    const reading = starting.setIsolationLevel("repeatable read").setAccessMode("read only");
    this.db = await (this.#writing ? starting : reading).execute();
    const entering = sql`select * from enter_member(${this.userId}, ${this.#writing})`;
    const [row] = (await entering.execute(this.db)).rows;
    if (!row) throw signedOut();
    return row;
  }

  async #end(how) {
    await this.db?.[how]().execute();
    this.db = null;
  }
}
