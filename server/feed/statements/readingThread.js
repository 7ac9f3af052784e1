// Started by readAside.js. Rows go back in batches, so that taking them in can pause.
import { parentPort, workerData } from "node:worker_threads";
import { FieldError } from "../../../utils/FieldError.js";
import { readStatement } from "./index.js";

const ROWS_PER_BATCH = 5000;

const { bytes, options, rowPort } = workerData;

// The port must stay open until its batches have been taken.
rowPort.ref();
try {
  const { rows, ...statement } = await readStatement(Buffer.from(bytes), options);
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    rowPort.postMessage(rows.slice(start, start + ROWS_PER_BATCH));
  }
  parentPort.postMessage({ statement });
} catch (error) {
  if (!(error instanceof FieldError)) throw error;
  parentPort.postMessage({ refusal: { ...error, message: error.message } });
}
