// Loaded into a server with --import. It prints a line for each fsync.
import fs from "node:fs";

const { fdatasyncSync, writeSync } = fs;
const STANDARD_OUTPUT = 1;

fs.fdatasyncSync = (descriptor) => {
  fdatasyncSync(descriptor);
  writeSync(STANDARD_OUTPUT, "fsync\n");
};
