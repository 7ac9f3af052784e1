import axios from "axios";
import { FieldError } from "../utils/FieldError.js";

const TIMEOUT_MS = 10_000;
const UNREACHABLE = "The server can't be reached. Check your connection and try again.";
const SERVER_FAULT = "The server had a problem. Try again in a moment.";

function readableError(cause) {
  const { status, data } = cause.response ?? {};
  if (status === 422 && data?.field) {
    return Object.assign(new FieldError(data.field, data.message, data.choices), { details: data });
  }
  const message = status ? (data?.message ?? SERVER_FAULT) : UNREACHABLE;
  return Object.assign(new Error(message), { status });
}

/** An axios instance whose errors a member can read. `session` has `token()` and `onRejected(body)`. */
export function createClient({ baseUrl, adapter, timeout = TIMEOUT_MS }, session) {
  const http = axios.create({ baseURL: baseUrl, timeout, ...(adapter && { adapter }) });
  const bearer = () => session.token() && `Bearer ${session.token()}`;

  http.interceptors.request.use((request) => {
    if (bearer()) request.headers.set("Authorization", bearer(), false);
    return request;
  });
  http.interceptors.response.use(undefined, async (error) => {
    // A late answer to an earlier session says nothing about this one.
    if (error.response?.status === 401 && error.config.headers.get("Authorization") === bearer()) {
      await session.onRejected(error.response.data);
    }
    throw readableError(error);
  });
  return http;
}
