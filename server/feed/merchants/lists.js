import { readFileSync } from "node:fs";
import { spellingKey } from "./spelling.js";

/** Reads a file of `data/` as `[heading, entries]` pairs. Commas and line ends part entries. */
export function readList(name) {
  const text = readFileSync(new URL(`data/${name}.txt`, import.meta.url), "utf8");
  const sections = [];
  for (const line of text.split(/\r?\n/)) {
    if (line.startsWith("[")) sections.push([line.slice(1, -1), []]);
    else if (line && !line.startsWith("#")) sections.at(-1)[1].push(...line.split(", "));
  }
  return sections;
}

/** Indexes `[value, phrases]` pairs word by word, for `phraseAt`. */
export function phraseTree(sections) {
  const root = new Map();
  for (const [value, phrases] of sections) {
    for (const phrase of phrases) {
      let node = { next: root };
      for (const key of phrase.split(/[ -]/).map(spellingKey)) {
        node.next ??= new Map();
        if (!node.next.has(key)) node.next.set(key, { value: undefined, next: undefined });
        node = node.next.get(key);
      }
      node.value = value;
    }
  }
  return root;
}

/** The longest phrase that starts at a word, as `{ value, end }`. */
export function phraseAt(tree, words, start) {
  let found;
  for (let index = start, branch = tree; branch && index < words.length; index += 1) {
    const node = branch.get(words[index].key);
    if (node?.value) found = { value: node.value, end: index + 1 };
    branch = node?.next;
  }
  return found;
}

/** The values of all the phrases among some words, in order. */
export function phrasesIn(tree, words) {
  const values = [];
  for (let index = 0; index < words.length;) {
    const found = phraseAt(tree, words, index);
    if (found) values.push(found.value);
    index = found?.end ?? index + 1;
  }
  return values;
}
