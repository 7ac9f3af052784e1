/** A request that is turned down. Its message is shown to the member; `details` join the body. */
export class Refusal extends Error {
  constructor(statusCode, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.details = details;
  }
}

/** Something that whoever runs the server must put right. It is printed without a stack. */
export class SetupError extends Error {}

export function notFound(label) {
  return new Refusal(404, `That ${label} does not exist.`);
}

export function signedOut(details) {
  return new Refusal(401, "You are signed out. Sign in again.", details);
}
