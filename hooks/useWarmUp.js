import { useEffect } from "react";
import { useSelector } from "react-redux";
import { sheetMakers, useScheme } from "../context/theme";
import { selectBook } from "../storage/selectors.js";
import { textsOf } from "../utils/ledger/search.js";
import { byId, shelvesOf } from "../utils/records/book.js";
import { RECORD_TYPES } from "../utils/records/index.js";
import { routeFiles } from "./routeFiles";

const QUIET_MS = 500;
const SLICE_MS = 8;

function* codeSteps(scheme) {
  for (const file of routeFiles.keys()) yield routeFiles(file);
  for (const makeSheet of sheetMakers) yield makeSheet(scheme);
  for (const { schema } of Object.values(RECORD_TYPES)) yield schema.safeParse({});
}

function* historySteps(months) {
  for (const rows of Object.values(months)) yield [byId(rows), textsOf(rows)];
}

function useSpareMoments(stepsFor, subject) {
  useEffect(() => {
    const steps = stepsFor(subject);
    let timer = setTimeout(work, QUIET_MS);
    function work() {
      const until = performance.now() + SLICE_MS;
      while (performance.now() < until) if (steps.next().done) return;
      timer = setTimeout(work, 0);
    }
    return () => clearTimeout(timer);
  }, [stepsFor, subject]);
}

/** Does in spare moments what a first tap would wait for: loading screens and indexing months. */
export function useWarmUp() {
  const months = useSelector((state) => shelvesOf(selectBook(state), "transactions"));
  useSpareMoments(codeSteps, useScheme());
  useSpareMoments(historySteps, months);
}
