// Started by startAside.js. It takes bytes of PostgreSQL's protocol, or null to close.
import { parentPort, workerData as folder } from "node:worker_threads";
import { startDurable } from "./durable.js";
import { backendOf } from "./socket.js";

// PostgreSQL often looks for files that are not there, and each miss would record a deep stack.
Error.stackTraceLimit = 1;

const { answer, close } = backendOf(await startDurable(folder));

parentPort.on("message", async (bytes) => {
  parentPort.postMessage(await (bytes ? answer(bytes) : close()));
});
parentPort.postMessage("ready");
