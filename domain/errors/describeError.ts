import type { ErrorLogEntry } from "@/domain/errors/errorLog";
import { redactMessage } from "@/domain/errors/redaction";

const MAX_MESSAGE_LENGTH = 500;
const MAX_FRAME_COUNT = 8;
const MAX_FRAME_LENGTH = 120;

const STACK_FRAME_PATTERN = /^\s+at /;
const DIRECTORY_PATTERN = /[^\s(]*\//g;

/** Other objects are not serialized, because a rejected value can be one of the grower's records. */
function getMessage(error: unknown): string {
  if (error instanceof Error || typeof error !== "object" || error === null) return String(error);
  return "message" in error && typeof error.message === "string" ? error.message : "Object without a message";
}

function getStackFrames({ stack = "", message }: Error): string {
  // The stack repeats the message, whose lines can look like frames.
  return stack
    .replace(message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.trim().replace(DIRECTORY_PATTERN, "").slice(0, MAX_FRAME_LENGTH))
    .join("\n");
}

/** Returns the message and the top stack frames of a thrown value, without any of `privateTexts`. */
export function describeError(
  error: unknown,
  privateTexts: readonly string[],
): Pick<ErrorLogEntry, "message" | "stack"> {
  const isError = error instanceof Error;
  const cause = isError && error.cause !== undefined ? ` (cause: ${getMessage(error.cause)})` : "";
  // Truncating first could cut a private text and leave its start unrecognized.
  const message = redactMessage(getMessage(error) + cause, privateTexts).slice(0, MAX_MESSAGE_LENGTH);
  return isError ? { message, stack: getStackFrames(error) } : { message };
}
