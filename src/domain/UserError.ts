interface UserErrorOptions {
  /** Stable identifier that callers branch on. */
  code: string;
  /** Text for the screen: what happened and what to do next. */
  userMessage: string;
  /** Serializable values that the screen needs, such as the form field at fault. */
  details?: Record<string, unknown>;
  cause?: unknown;
}

/** An expected failure. `message` is for developers and must hold no health data or API key. */
export class UserError extends Error {
  readonly code: string;
  readonly userMessage: string;
  readonly details: Record<string, unknown>;

  constructor(message: string, { code, userMessage, details = {}, cause }: UserErrorOptions) {
    super(message, { cause });
    this.name = 'UserError';
    this.code = code;
    this.userMessage = userMessage;
    this.details = details;
  }
}
