/** A fault in what the user supplied. Its message is all that they need to see. */
export class InputError extends Error {}

const EXIT_BAD_INPUT = 2;

/** Puts a file's name before any fault that `read` finds in it. */
export function naming<T>(file: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${file}: ${error.message}`) : error;
  }
}

export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof InputError ? error.message : error);
      process.exitCode = error instanceof InputError ? EXIT_BAD_INPUT : 1;
    });
}
