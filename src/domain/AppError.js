/** An expected failure. `code` selects the text under `errors` in the translations. */
export class AppError extends Error {
  constructor(code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
