import fs from "node:fs/promises";
import os from "node:os";
import { HOUR_MS } from "../utils/durations.js";
import { buildApp } from "./app.js";
import { sweepExpired } from "./auth/sweep.js";
import { runCommand } from "./command.js";
import { openDatabase } from "./database/index.js";
import { SetupError } from "./errors.js";
import { prepareForImports } from "./feed/importing.js";
import { stopOnSignal } from "./http/shutdown.js";
import { openKeyring } from "./sealing/keyring.js";
import { readSettings } from "./settings.js";

async function certificateIn({ certFile, keyFile }) {
  return { cert: await fs.readFile(certFile), key: await fs.readFile(keyFile) };
}

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    throw new SetupError(`Port ${port} is in use. Stop what is using it, or set PORT.`);
  }
}

function announce(app, { reach, smtpUrl }) {
  console.log(`Habit Based Budgeting is at ${app.listeningOrigin.replace("0.0.0.0", "127.0.0.1")}`);
  if (!smtpUrl) console.log("No SMTP_URL is set, so sign-in codes will appear here.");
  if (reach !== "network") return;
  const addresses = Object.values(os.networkInterfaces()).flat();
  for (const { address } of addresses.filter((each) => each.family === "IPv4" && !each.internal)) {
    console.log(
      `On this network, the phone app reaches it at http://${address}:${app.server.address().port}`,
    );
  }
  console.log("This is for development: the connection is not encrypted.");
}

await runCommand(async () => {
  const localNetwork = process.argv.includes("--local-network");
  const settings = readSettings(process.env, { localNetwork });
  const https = settings.tls && (await certificateIn(settings.tls));
  prepareForImports();
  const database = await openDatabase(settings);
  const keyring = await openKeyring(database, settings.keyFile);
  const app = await buildApp({ settings, database, keyring, https });
  const sweep = () => sweepExpired(app).catch((err) => app.log.error({ err }, "Sweeping failed"));
  await sweep();
  setInterval(sweep, HOUR_MS).unref();
  await listen(app, settings);
  stopOnSignal(app, database.close);
  announce(app, settings);
});
