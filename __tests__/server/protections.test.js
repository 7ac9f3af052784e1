import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { buildApp } from "../../server/app.js";
import { readSettings } from "../../server/settings.js";
import { startStandIn } from "../../test/standIn.js";

const SMTP_URL = "smtp://127.0.0.1:1";
const BUNDLE = `/entry-${"a1".repeat(16)}.js`;
const log = [];

let server, webBuild;
beforeAll(async () => {
  webBuild = await fs.mkdtemp(path.join(os.tmpdir(), "budget-web-"));
  await fs.writeFile(path.join(webBuild, "index.html"), "<title>App</title>");
  await fs.writeFile(path.join(webBuild, BUNDLE), "console.log(1);".repeat(500));
  server = await startStandIn({ webBuild, logStream: { write: (line) => log.push(line) } });
});
afterAll(() => server.close().then(() => fs.rm(webBuild, { recursive: true })));

/** Requests are handed to the app directly, so nothing listens beyond loopback. */
async function answerFrom(settings, request) {
  const { database, keyring } = server.app;
  const app = await buildApp({ settings, database, keyring, webBuild });
  return app.inject({ url: "/", ...request }).finally(() => app.close());
}

describe("settings", () => {
  test("by default the server is on loopback, with its key apart from its data", () => {
    const { host, port, local, keyFile, dataDir } = readSettings({ HOST: "" });
    expect([host, port, local, keyFile.startsWith(dataDir)]).toEqual([
      "127.0.0.1",
      3000,
      true,
      false,
    ]);
  });

  test.each([
    [{ HOST: "0.0.0.0" }, /SMTP_URL[^]*TLS_CERT_FILE[^]*npm run dev:phone/],
    [{ HOST: "::", SMTP_URL }, /set:\n {2}TLS_CERT_FILE/],
    [{ TRUSTED_PROXY: "127.0.0.1" }, /set:\n {2}SMTP_URL/],
    [{ TLS_CERT_FILE: "cert.pem" }, /both TLS_CERT_FILE and TLS_KEY_FILE/],
    [{ PORT: "eighty" }, /^PORT/],
    [{ SMTP_URL: "mail.example.test" }, /^SMTP_URL/],
    [{ TRUSTED_PROXY: "true", SMTP_URL }, /^TRUSTED_PROXY/],
  ])("%j is refused, with what to set", (environment, message) => {
    expect(() => readSettings(environment)).toThrow(message);
  });
});

describe("who is answered", () => {
  const behindProxy = readSettings({ SMTP_URL, TRUSTED_PROXY: "127.0.0.1" });
  const forPhones = readSettings({}, { localNetwork: true });
  const viaHttps = { host: "budget.example.test", "x-forwarded-proto": "https" };

  test.each([
    [
      "its own page",
      200,
      readSettings({}),
      { host: "localhost:3000", origin: "http://localhost:3000" },
    ],
    [
      "another page",
      403,
      readSettings({}),
      { host: "localhost:3000", origin: "https://example.test" },
    ],
    ["another name for this machine", 403, readSettings({}), { host: "example.test:3000" }],
    ["a phone in development", 200, forPhones, { host: "192.0.2.7:3000" }],
    ["another name in development", 403, forPhones, { host: "example.test:3000" }],
    ["HTTPS through the proxy", 200, behindProxy, viaHttps],
    [
      "plain HTTP through the proxy",
      403,
      behindProxy,
      { ...viaHttps, "x-forwarded-proto": "http" },
    ],
  ])("%s gets %i", async (_, status, settings, headers) => {
    expect((await answerFrom(settings, { headers })).statusCode).toBe(status);
  });

  test("only the declared proxy can vouch for HTTPS, and browsers are told to keep to it", async () => {
    const direct = await answerFrom(behindProxy, { headers: viaHttps, remoteAddress: "192.0.2.7" });
    expect(direct.statusCode).toBe(403);
    const proxied = await answerFrom(behindProxy, { headers: viaHttps });
    expect(proxied.headers["strict-transport-security"]).toMatch(/max-age/);
  });
});

describe("the web build", () => {
  const get = (route) => fetch(server.url + route);

  test("its page is served at any of the app's addresses, with security headers", async () => {
    for (const route of ["/", "/budget/review/2024-03?merchant=a.b"]) {
      const reply = await get(route);
      expect(await reply.text()).toBe("<title>App</title>");
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        "cache-control": "no-cache",
        "content-security-policy": expect.stringContaining("default-src 'self'"),
        "x-content-type-options": "nosniff",
      });
    }
  });

  test("hashed files are compressed and cached for good, and the API is never cached", async () => {
    const { headers } = await get(BUNDLE);
    expect(headers.get("content-encoding")).toBe("gzip");
    expect(headers.get("cache-control")).toMatch("immutable");
    expect((await get("/api/health")).headers.get("cache-control")).toBe("no-store");
  });

  test.each(["/api/nothing", "/missing.js"])("%s is a 404", async (route) => {
    const reply = await get(route);
    expect([reply.status, await reply.json()]).toEqual([
      404,
      { message: "There is nothing at this address." },
    ]);
  });
});

test("a fault is logged by route and place, without what the member sent", async () => {
  const member = await server.signIn();
  const failing = { run: () => JSON.parse(`${member.email} spent 4321.09 at Zqxj`) };
  server.app.pullHooks.push(failing);
  const reply = await member.attempt("POST", "/sync?merchant=Zqxj");
  server.app.pullHooks.pop();

  expect([reply.status, reply.body]).toEqual([
    500,
    { message: "The server had a problem. Try again in a moment." },
  ]);
  expect(log.join()).toMatch(/SyntaxError.*protections\.test\.js.*POST \/api\/sync failed/);
  expect(log.join()).not.toMatch(
    new RegExp(`Zqxj|4321\\.09|${member.email.slice(0, 8)}|${member.token}`),
  );
});

test("the stand-in's switches fail, refuse, delay and lose replies", async () => {
  const member = await server.signIn();
  const create = (name) => member.attempt("POST", "/categories", { name });
  const under = (switches, attempt) =>
    Object.assign(server.switches, switches) && attempt().finally(server.switches.reset);
  expect((await under({ fail: true }, () => create("Failed"))).status).toBe(500);
  expect((await under({ refuse: 401 }, () => create("Refused"))).status).toBe(401);
  await expect(under({ loseReply: true }, () => create("Lost"))).rejects.toThrow();
  const impatient = () => fetch(`${server.apiUrl}/health`, { signal: AbortSignal.timeout(50) });
  await expect(under({ delay: 60_000 }, impatient)).rejects.toThrow("timeout");
  expect((await member.list("categories")).slice(13)).toMatchObject([{ name: "Lost" }]);
});
