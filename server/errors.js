/** A refusal that the caller sees as `{code, message, ...details}`. The message is fit to show. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** `what` is a noun such as "recipe". Another user's record answers in the same way. */
export const notFound = (what) =>
  new ApiError(404, 'not_found', `That ${what.toLowerCase()} can't be found`);

/** A reason for a command to stop that the operator can put right; printed without a stack. */
export class StartupError extends Error {}
