import { FieldError } from "../../utils/FieldError.js";
import { Refusal } from "../errors.js";

const SERVER_FAULT = "The server had a problem. Try again in a moment.";

function requestProblem({ statusCode, code }, request) {
  if (statusCode === 413) {
    return `That is too large. The most is ${Math.floor(request.routeOptions.bodyLimit / 2 ** 20)} MB.`;
  }
  if (statusCode === 415) return "That content type is not accepted here.";
  if (code === "FST_ERR_CTP_INVALID_JSON_BODY") return "The request is not valid JSON.";
  return "The request could not be read.";
}

/** A 422 is `{ field, message, choices? }`, and any other error `{ message }`. */
export function answerError(error, request, reply) {
  if (error instanceof FieldError) {
    const { field, message, choices, details } = error;
    return reply.code(422).send({ ...details, field, message, choices });
  }
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.split("/")[1] || error.validationContext;
    return reply.code(422).send({ field, message });
  }
  const status = error.statusCode ?? 500;
  if (status >= 500)
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  if (error instanceof Refusal) {
    if (error.details.retryAfter) reply.header("retry-after", error.details.retryAfter);
    return reply.code(status).send({ message: error.message, ...error.details });
  }
  const message = status >= 500 ? SERVER_FAULT : requestProblem(error, request);
  return reply.code(status).send({ message });
}

/** What the log keeps of an error. Messages can quote a member's data, so they are left out. */
export function loggedError(error) {
  const frames = String(error.stack)
    .split("\n")
    .filter((line) => /^ {4}at /.test(line));
  return {
    type: error.constructor.name,
    code: error.code,
    status: error.responseCode,
    stack: frames.map((frame) => frame.trim()),
    cause: error.cause && loggedError(error.cause),
  };
}
