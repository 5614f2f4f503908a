/** Runs an entry point, and reports a failure as one plain message. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  });
}
