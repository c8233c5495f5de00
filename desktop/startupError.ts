/** A failure that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

export function getErrorMessage(error: unknown): string {
  return (error as Error).message;
}
