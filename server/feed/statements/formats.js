import { isUtf8 } from "node:buffer";
import chardet from "chardet";
import iconv from "iconv-lite";
import { readCamt } from "./camt.js";
import { readCsv } from "./csv.js";
import { readOfx } from "./ofx.js";
import { readQif } from "./qif.js";
import { unreadable } from "./refusals.js";
import { readXlsx } from "./xlsx.js";

const INSTEAD = "Download the statement as OFX, CSV, XLSX, CAMT.053 or QIF.";
const SNIFFED_LENGTH = 8192;
const DETECTION_BYTES = 4096;

const TEXT_FORMATS = [
  { format: "ofx", opening: /<OFX[\s>]|^\s*OFXHEADER/i, read: readOfx, postingTimes: true },
  { format: "camt", opening: /<(?:\w+:)?BkToCstmr/i, read: readCamt, postingTimes: true },
  { format: "qif", opening: /^ *!(?:type:|account|option:)|^D\d.*\n(?:.+\n)+\^/im, read: readQif },
];

const OTHER_BYTES = [
  [/^%PDF/, "a PDF"],
  [/^\xd0\xcf\x11\xe0/, "an old or password-protected Excel workbook"],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8)/, "a picture"],
  [/^\x1f\x8b/, "a compressed archive"],
];

const OTHER_TEXT = [
  [/^\s*<(?:!doctype html|html|table|head|body|meta)/i, "a web page"],
  [/^\s*<[?\w]/, "XML of another kind"],
  [/^:20:.*\n(?:.*\n)?:25:/m, "an MT940 statement"],
  [/^\s*(?:\{\s*"|\[\s*\{)/, "JSON"],
  [/\0[^]*\0/, "not a text file"],
];

function refuseOthers(kinds, opening) {
  const [, kind] = kinds.find(([pattern]) => pattern.test(opening)) ?? [];
  if (kind) throw unreadable(`This file is ${kind}. ${INSTEAD}`);
}

// Detection is slow, and only the lines that are not plain ASCII tell it anything.
function tellingLines(bytes) {
  const lines = bytes.toString("latin1").match(/^[^\r\n\x80-\xff]*[\x80-\xff].*/gm) ?? [];
  return Buffer.from(lines.join("\n").slice(0, DETECTION_BYTES), "latin1");
}

function decode(bytes) {
  const encoding = isUtf8(bytes) ? "utf8" : chardet.detect(tellingLines(bytes));
  if (!iconv.encodingExists(encoding)) throw unreadable(`This file is not text. ${INSTEAD}`);
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n");
}

/** Tells the format by content, never by name, and reads every statement in the file. */
export async function readByFormat(bytes, options) {
  const signature = bytes.toString("latin1", 0, 4);
  if (signature === "PK\x03\x04") {
    return { format: "xlsx", statements: await readXlsx(bytes, options) };
  }
  refuseOthers(OTHER_BYTES, signature);
  const text = decode(bytes);
  if (text.trim() === "") throw unreadable("This file is empty.");
  const head = text.slice(0, SNIFFED_LENGTH);
  const known = TEXT_FORMATS.find(({ opening }) => opening.test(head));
  if (!known) refuseOthers(OTHER_TEXT, head);
  const { format, read, postingTimes } = known ?? { format: "csv", read: readCsv };
  return { format, postingTimes, statements: read(text, options) };
}
