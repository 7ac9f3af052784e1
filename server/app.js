import { fileURLToPath } from "node:url";
import { constants as zlib } from "node:zlib";
import compress from "@fastify/compress";
import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { randomCode } from "./auth/codes.js";
import { createMailer } from "./auth/mailer.js";
import { meRoutes } from "./auth/meRoutes.js";
import { sessionRoutes } from "./auth/sessionRoutes.js";
import { requireSession } from "./auth/sessions.js";
import { signInRoutes } from "./auth/signInRoutes.js";
import { budgetRoutes } from "./budget/routes.js";
import { feedRoutes } from "./feed/routes.js";
import { reserveRoutes } from "./habits/routes.js";
import { answerError, loggedError } from "./http/answerErrors.js";
import { healthRoutes } from "./http/healthRoutes.js";
import { describeApi } from "./http/openApi.js";
import { protect } from "./http/protections.js";
import { serveWebBuild } from "./http/webBuild.js";
import { deletionRoutes } from "./privacy/deletionRoutes.js";
import { ledgersOn } from "./records/ledgers.js";
import { exportRoutes } from "./privacy/exportRoutes.js";
import { recordRoutes } from "./records/recordRoutes.js";
import { syncRoutes } from "./records/syncRoutes.js";

// Each is a Fastify plugin under /api. A route needs a session, and gets `request.userId`, unless
// its config says `withoutSession`. It refuses by throwing a FieldError (422) or a Refusal.
const ROUTES = [
  healthRoutes,
  signInRoutes,
  sessionRoutes,
  meRoutes,
  deletionRoutes,
  exportRoutes,
  recordRoutes,
  syncRoutes,
  budgetRoutes,
  feedRoutes,
  reserveRoutes,
];

const WEB_BUILD = fileURLToPath(new URL("../dist", import.meta.url));
const REQUEST_TIMEOUT_MS = 120_000;

async function api(app) {
  await app.register(compress, {
    encodings: ["br", "gzip"],
    // Small replies are sent as they are, and large ones at the fastest setting.
    threshold: 32_768,
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  for (const name of ["userId", "sessionId", "lastChange"]) app.decorateRequest(name, null);
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    if (!request.routeOptions.config.withoutSession) await requireSession(app, request);
  });
  app.addHook("preValidation", async (request) => {
    request.body ??= {};
  });
  await describeApi(app);
  for (const routes of ROUTES) app.register(routes);
}

// Some clients label every request as JSON, even one with no body.
function acceptOnlyJson(app) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null) : parseJson(request, text, done),
  );
}

/**
 * Routes find these on `app`:
 *
 * - `settings` (`settings.local` unless the server is public), `database`, `keyring`, and `now()` in
 *   milliseconds.
 * - `readLedger` and `writeLedger`: see records/ledger.js.
 * - `openHooks`: push `(ledger) => {}` to run whenever a ledger is opened, before the request's work.
 * - `pullHooks`: push `{ reads, run(ledger) }` to run after a sync's edits and before its pull, with
 *   the types in `reads` loaded. It must write only when something is due. While nothing changes it
 *   runs once a quarter hour, or from the ISO instant that it returns if that is sooner.
 *
 * `prepare(app)` runs before the routes are added, for hooks that must see them all.
 */
export async function buildApp({
  settings,
  database,
  keyring,
  https,
  now = Date.now,
  newCode = randomCode,
  sendMail = createMailer(settings),
  webBuild = WEB_BUILD,
  logStream = process.stderr,
  prepare = () => {},
}) {
  const app = Fastify({
    https,
    trustProxy: settings.trustedProxy ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    logger: { level: "error", stream: logStream, serializers: { err: loggedError } },
  });
  const report = (err) => app.log.error({ err }, "A rule failed");
  const services = {
    settings,
    database,
    keyring,
    now,
    newCode,
    sendMail,
    openHooks: [],
    pullHooks: [],
  };
  const ledgers = ledgersOn({ ...services, report });
  for (const [name, service] of Object.entries({ ...services, ...ledgers }))
    app.decorate(name, service);

  app.setValidatorCompiler(validatorCompiler).setErrorHandler(answerError);
  acceptOnlyJson(app);
  protect(app, settings);
  app.register(serveWebBuild, { root: webBuild });
  await prepare(app);
  app.register(api, { prefix: "/api" });
  return app;
}
