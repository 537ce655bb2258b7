/** Becomes a JSON reply with this status and message. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** A source that failed, or answered with something else than what was asked for. */
export class SourceError extends Error {
  constructor(
    message: string,
    readonly details: { status?: number; retryAfterMs?: number } = {},
  ) {
    super(message);
  }
}

/** The source is up, and has nothing for what was asked. */
export function isRefusalOfKey(error: unknown): boolean {
  return error instanceof SourceError && [400, 404, 409].includes(error.details.status ?? 0);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
