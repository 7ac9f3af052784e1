import { isIP } from "node:net";
import helmet from "helmet";
import { Refusal } from "../errors.js";
import { isLoopback } from "../settings.js";

// A web page can point its own name at this machine (DNS rebinding), but cannot make the browser
// call that name localhost or a bare address.
function checkHostName({ hostname }, reach) {
  if (isLoopback(hostname) || (reach === "network" && isIP(hostname))) return;
  throw new Refusal(
    403,
    "This server answers only at its own address. Behind a proxy, set TRUSTED_PROXY.",
  );
}

function checkRequest(request, { local, reach }) {
  if (local) {
    checkHostName(request, reach);
    const { origin } = request.headers;
    if (origin && origin !== `${request.protocol}://${request.host}`) {
      throw new Refusal(403, "Other web pages may not use this server.");
    }
  } else if (request.protocol !== "https" && request.routeOptions.url !== "/api/health") {
    throw new Refusal(403, "This server is reached over HTTPS only.");
  }
}

export function protect(app, settings) {
  const setHeaders = helmet({
    strictTransportSecurity: !settings.local,
    frameguard: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles inline, and picked files are read from blob: URLs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook("onRequest", (request, reply, next) => setHeaders(request.raw, reply.raw, next));
  app.addHook("onRequest", async (request) => checkRequest(request, settings));
}
