/** A problem that whoever ran the command can fix. Its message is one sentence on how. */
export class SetupError extends Error {}

/** Runs a command, and ends it with the sentence alone, and no stack, on a `SetupError`. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
