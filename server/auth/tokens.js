// A token is `userId.secret`. Naming its member lets it be looked up inside that member's scope.
import { createHash, randomBytes } from "node:crypto";

const SECRET_BYTES = 32;
const BEARER = /^Bearer +(([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w.-]{1,200})$/i;

export function hashToken(token) {
  return createHash("sha256").update(token).digest();
}

/** Store only its hash. */
export function newToken(userId) {
  return `${userId}.${randomBytes(SECRET_BYTES).toString("base64url")}`;
}

/** `{ token, userId, hash }`, none of it verified yet, or null. */
export function bearerOf(request) {
  const [, token, userId] = BEARER.exec(request.headers.authorization ?? "") ?? [];
  return token ? { token, userId, hash: hashToken(token) } : null;
}
