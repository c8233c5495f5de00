import { createHash, randomBytes, randomInt, timingSafeEqual } from "node:crypto";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_FAILURE_COUNT = 5;
const MAX_ATTEMPTS_PER_WINDOW = 10;
const TOKEN_BYTE_COUNT = 32;
export const RATE_LIMIT_WINDOW_MS = 60_000;

export interface PairingCode {
  digits: string;
  expiresAt: Date;
}

export interface Pairing {
  /** Undefined once the code has expired. */
  getCode: () => PairingCode | undefined;
  renewCode: () => void;
  redeemCode: (digits: string) => "accepted" | "rejected" | "rateLimited";
}

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(first)), Buffer.from(hashSecret(second)));
}

/**
 * A code that replaces a used or guessed-at one keeps its expiry. Only `renewCode` extends it, so a peer
 * on the network cannot keep pairing open. The rate limit is global, because a peer can change its address.
 */
export function createPairing(getNow: () => Date, onCodeChange: (code: PairingCode) => void): Pairing {
  let code: PairingCode | undefined;
  let failureCount = 0;
  let attemptTimes: number[] = [];

  function replaceCode(expiresAt: Date): void {
    code = { digits: String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0"), expiresAt };
    failureCount = 0;
    onCodeChange(code);
  }

  function getCode(): PairingCode | undefined {
    return code !== undefined && getNow() < code.expiresAt ? code : undefined;
  }

  return {
    getCode,
    renewCode: () => {
      attemptTimes = [];
      replaceCode(new Date(getNow().getTime() + CODE_LIFETIME_MS));
    },
    redeemCode: (digits) => {
      const time = getNow().getTime();
      attemptTimes = attemptTimes.filter((attemptTime) => time - attemptTime < RATE_LIMIT_WINDOW_MS);
      if (attemptTimes.length >= MAX_ATTEMPTS_PER_WINDOW) return "rateLimited";
      attemptTimes.push(time);

      const currentCode = getCode();
      if (currentCode === undefined) return "rejected";
      const isCorrect = isSameSecret(digits, currentCode.digits);
      if (!isCorrect) failureCount += 1;
      if (isCorrect || failureCount >= MAX_FAILURE_COUNT) replaceCode(currentCode.expiresAt);
      return isCorrect ? "accepted" : "rejected";
    },
  };
}
