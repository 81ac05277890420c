import type { Logger } from '@/types/system-device';

const MAX_CAUSE_DEPTH = 3;

/** Omits `message` and `stack`: a Drizzle query error lists its SQL parameters in both. */
function describeError(error: unknown, depth: number): string {
  if (!(error instanceof Error)) return typeof error;
  const description = 'code' in error ? `${error.name} (${String(error.code)})` : error.name;
  return error.cause === undefined || depth === MAX_CAUSE_DEPTH
    ? description
    : `${description}, caused by ${describeError(error.cause, depth + 1)}`;
}

export const logger: Logger = {
  logError(operation, error) {
    console.error(`${operation} failed: ${describeError(error, 0)}`);
  },
};
