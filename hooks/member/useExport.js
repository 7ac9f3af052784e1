import { handOffFile } from "../../storage/device/handOff";
import { recordsOf } from "../../utils/records/book.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { useBook, useServer, useToday } from "../store";
import { useServerAction } from "./useServerAction";

const EXPORT_TIMEOUT_MS = 120_000;

export function useExport() {
  const book = useBook();
  const today = useToday();
  const { http, sync } = useServer();
  const { run, ...action } = useServerAction();

  async function download(type) {
    // The server writes the file, so it needs the edits that are still waiting.
    await sync();
    const request = { params: { type }, responseType: "arraybuffer", timeout: EXPORT_TIMEOUT_MS };
    const { data } = await http.get("/export", request);
    const [extension, mimeType] = type === "all" ? ["zip", "application/zip"] : ["csv", "text/csv"];
    await handOffFile(`habit-budget-${type}-${today}.${extension}`, new Uint8Array(data), mimeType);
  }

  const kinds = Object.keys(RECORD_TYPES).map((type) => ({
    type,
    count: recordsOf(book, type).length,
  }));
  return { ...action, kinds, save: (type) => run(() => download(type)) };
}
