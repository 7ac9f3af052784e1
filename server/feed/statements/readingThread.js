// Started by readAside.js. Rows go back as batches of JSON, so that taking them in can pause.
import { parentPort } from "node:worker_threads";
import { FieldError } from "../../../utils/FieldError.js";
import { readStatement } from "./index.js";

const ROWS_PER_BATCH = 2000;

parentPort.on("message", async ({ bytes, options }) => {
  try {
    const { rows, ...statement } = await readStatement(Buffer.from(bytes), options);
    const batches = [];
    for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
      batches.push(
        new TextEncoder().encode(JSON.stringify(rows.slice(start, start + ROWS_PER_BATCH))).buffer,
      );
    }
    parentPort.postMessage({ statement, batches }, batches);
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    parentPort.postMessage({ refusal: { ...error, message: error.message } });
  }
});
