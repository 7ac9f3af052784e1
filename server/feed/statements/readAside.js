// A reader never pauses, so a large file is read in another thread while this one answers members.
import { once } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";
import { MessageChannel, receiveMessageOnPort, Worker } from "node:worker_threads";
import { FieldError } from "../../../utils/FieldError.js";
import { readStatement } from "./index.js";

/** A smaller file is read in about the time that a thread takes to start. */
const LARGE_BYTES = 3 * 2 ** 20;
const THREAD = new URL("readingThread.js", import.meta.url);

async function rowsWaitingAt(port) {
  const rows = [];
  for (let batch; (batch = receiveMessageOnPort(port)); await nextTurn()) {
    rows.push(...batch.message);
  }
  return rows;
}

async function readInThread(bytes, options) {
  const { port1: inbox, port2: rowPort } = new MessageChannel();
  const thread = new Worker(THREAD, {
    workerData: { bytes, options, rowPort },
    transferList: [rowPort],
  });
  try {
    const [{ statement, refusal }] = await once(thread, "message");
    if (refusal) throw Object.assign(new FieldError(refusal.field, refusal.message), refusal);
    return { ...statement, rows: await rowsWaitingAt(inbox) };
  } finally {
    inbox.close();
    await thread.terminate();
  }
}

// One at a time, since each holds many times its file's size in memory.
let lastRead = Promise.resolve();

/** `readStatement`, without holding up the server. */
export function readAside(bytes, options) {
  if (bytes.length < LARGE_BYTES) return readStatement(bytes, options);
  const reading = lastRead.then(() => readInThread(bytes, options));
  lastRead = reading.then(forget, forget);
  return reading;
}

function forget() {}
