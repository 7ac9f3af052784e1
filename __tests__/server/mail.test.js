import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { freePort } from "../../test/freePort.js";
import { FIXED_CODE, startStandIn } from "../../test/standIn.js";

const received = [];
const log = [];
let server, smtp, port;

async function startSmtp() {
  smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    onAuth: ({ username, password }, session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith("nobody") ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ from: envelope.mailFrom.address, to, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
}

const stopSmtp = () => new Promise((resolve) => smtp.close(resolve));
const ask = (email) => server.request(null, "POST", "/auth/request-code", { email });

beforeAll(async () => {
  port = await freePort();
  await startSmtp();
  server = await startStandIn({
    environment: { SMTP_URL: `smtp://codes%40example.test:p%40ss@127.0.0.1:${port}` },
    logStream: { write: (line) => log.push(line) },
  });
});
afterAll(() => server.close().then(stopSmtp));

test("the code goes by SMTP to that address alone", async () => {
  await server.signIn("Ada@Example.test");
  expect(received).toEqual([
    {
      from: "codes@example.test",
      to: ["ada@example.test"],
      message: expect.stringContaining(`Your sign-in code is ${FIXED_CODE}`),
    },
  ]);
});

test("a rejected address is said plainly, and kept out of the log", async () => {
  expect(await ask("nobody@example.test")).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining("The email could not be sent.") },
  });
  expect(log.join()).toContain("EENVELOPE");
  expect(log.join()).not.toContain("nobody");
});

test("while the mail server is down, the last code holds and tries do not count", async () => {
  const email = "grace@example.test";
  await ask(email);
  await stopSmtp();
  for (let count = 0; count < 6; count++) expect((await ask(email)).status).toBe(503);
  await startSmtp();
  const verified = await server.request(null, "POST", "/auth/verify", { email, code: FIXED_CODE });
  expect([verified.status, (await ask(email)).status]).toEqual([200, 200]);
});
