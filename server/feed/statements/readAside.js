// A reader never pauses, so a long file is read in another thread while this one answers members.
import { once } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import { FieldError } from "../../../utils/FieldError.js";
import { readStatement } from "./index.js";

/** A smaller file is read in a few milliseconds. */
const LONG_BYTES = 32 * 1024;
/** After a larger file the thread is replaced, which gives its memory back at once. */
const HUGE_BYTES = 4 * 2 ** 20;
const THREAD = new URL("readingThread.js", import.meta.url);

let standing = null;

/** The thread takes a while to start, so a server asks for it before any file comes. */
export function readingThread() {
  if (!standing) {
    const thread = new Worker(THREAD);
    const retire = () => standing === thread && (standing = null);
    standing = thread.on("error", retire).on("exit", retire);
    thread.unref();
  }
  return standing;
}

async function readInThread(bytes, options) {
  const thread = readingThread();
  thread.postMessage({ bytes, options });
  const [{ statement, batches, refusal }] = await once(thread, "message");
  if (bytes.length > HUGE_BYTES) await thread.terminate().then(readingThread);
  if (refusal) throw Object.assign(new FieldError(refusal.field, refusal.message), refusal);
  const rows = [];
  for (const batch of batches) {
    rows.push(...JSON.parse(Buffer.from(batch)));
    await nextTurn();
  }
  return { ...statement, rows };
}

// One at a time, since each holds many times its file's size in memory.
let lastRead = Promise.resolve();

/** `readStatement`, without holding up the server. */
export function readAside(bytes, options) {
  if (bytes.length < LONG_BYTES) return readStatement(bytes, options);
  const reading = lastRead.then(() => readInThread(bytes, options));
  lastRead = reading.then(forget, forget);
  return reading;
}

function forget() {}
