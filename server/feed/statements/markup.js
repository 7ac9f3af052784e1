// OFX and CAMT are both read into this small tree. Entities that a file declares are never expanded.
import { Parser } from "htmlparser2";
import { STATEMENT_LIMITS, guardRowCount, unreadable } from "./refusals.js";

const MOST_ELEMENTS = 2_500_000;

function lineCounter(text) {
  let line = 1;
  let nextBreak = text.indexOf("\n");
  return (position) => {
    for (; nextBreak >= 0 && nextBreak < position; line++) {
      nextBreak = text.indexOf("\n", nextBreak + 1);
    }
    return line;
  };
}

/** Nodes are `{ name, text, line, attributes, children }`, named in capitals without a prefix. */
export function readMarkup(text, rowName) {
  if (/<!ENTITY/i.test(text)) {
    throw unreadable("This file declares XML entities, which no bank statement does.");
  }
  const lineAt = lineCounter(text);
  const open = [{ name: "", text: "", children: [] }];
  let [elements, rows] = [0, 0];
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(":") + 1).toUpperCase();
        const node = { name, text: "", line: lineAt(parser.startIndex), attributes, children: [] };
        if (name === rowName) guardRowCount(++rows);
        if (++elements > MOST_ELEMENTS) throw unreadable("This file has too many tags to read.");
        if (open.length > STATEMENT_LIMITS.nesting) {
          throw unreadable(`Line ${node.line} nests over ${STATEMENT_LIMITS.nesting} tags deep.`);
        }
        open.at(-1).children.push(node);
        open.push(node);
      },
      ontext(piece) {
        const node = open.at(-1);
        if (node.children.length === 0) node.text += piece;
      },
      onclosetag: () => open.pop(),
    },
    { xmlMode: true },
  );
  const [root] = open;
  parser.end(text);
  return root;
}

/** Every descendant with one of the names, in file order. */
export function nodesNamed(node, names, found = []) {
  for (const child of node.children) {
    if (names.includes(child.name)) found.push(child);
    nodesNamed(child, names, found);
  }
  return found;
}

export function textOf(node) {
  return node?.text.trim() ?? "";
}
