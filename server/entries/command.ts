/** Runs an entry point, and reports a failure as one plain message. */
export function runCommand(command: () => Promise<void>): void {
  // The database and its backups hold customers' data, and the folder that they go to may be open to all.
  process.umask(0o077);
  command().catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  });
}
