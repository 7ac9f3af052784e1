// Loaded into a server with --import. It prints a line for each fsync, and fails every write to the
// database while the file named by DISK_FULL_MARK exists.
import fs from "node:fs";

const { fdatasyncSync, writeSync } = fs;
const STANDARD_OUTPUT = 1;
const LAST_STANDARD_STREAM = 2;

fs.fdatasyncSync = (descriptor) => {
  fdatasyncSync(descriptor);
  writeSync(STANDARD_OUTPUT, "fsync\n");
};

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > LAST_STANDARD_STREAM && fs.existsSync(process.env.DISK_FULL_MARK ?? "")) {
    throw Object.assign(new Error("ENOSPC: no space left on device"), { code: "ENOSPC" });
  }
  return writeSync(descriptor, ...rest);
};
