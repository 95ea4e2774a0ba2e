/** Runs `command` as the process's main function. A failure prints its message and exits with 1. */
export async function runCommand(command: () => Promise<void> | void): Promise<void> {
  // Only the owner can read the files that the command creates.
  process.umask(0o077);
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
