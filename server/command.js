import { SetupError } from "./errors.js";

/** Runs a command, and prints a problem with the set-up as one plain message. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError || error.syscall ? error.message : error);
    process.exit(1);
  }
}
