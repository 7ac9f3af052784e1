import path from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { SetupError } from "./errors.js";

const folders = envPaths("habit-based-budgeting", { suffix: "" });

const ADDRESS = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(text) {
  return text.split(",").every((part) => ADDRESS.safeParse(part.trim()).success);
}

const ENVIRONMENT = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(path.join(folders.data, "data")),
  KEY_FILE: z.string().default(path.join(folders.config, "master.key")),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Use a postgres:// address")
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Use an smtp:// or smtps:// address" }).optional(),
  MAIL_FROM: z.string().optional(),
  SIGN_INS_PER_HOUR: z.coerce.number().int().positive().default(30),
  MEMBER_STORAGE_MB: z.coerce.number().positive().default(1000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXY: z
    .string()
    .refine(isAddressList, "Give IP addresses or ranges, with commas between")
    .optional(),
});

export function isLoopback(host) {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

function checkFitForPublic({ SMTP_URL, TLS_CERT_FILE, TRUSTED_PROXY }) {
  const missing = [
    !SMTP_URL && "SMTP_URL, so that sign-in codes are mailed",
    !(TLS_CERT_FILE || TRUSTED_PROXY) &&
      "TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY (the address of a proxy that speaks HTTPS)",
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new SetupError(
    [
      "To serve other machines, set:",
      ...missing.map((setting) => `  ${setting}`),
      "To try the app from a phone on your own network, run: npm run dev:phone",
    ].join("\n"),
  );
}

/** `reach` is "loopback", "network" (development with a phone) or "public". */
export function readSettings(environment, { localNetwork = false } = {}) {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data: env, error } = ENVIRONMENT.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${error.issues[0].path[0]}: ${error.issues[0].message}.`);
  if (Boolean(env.TLS_CERT_FILE) !== Boolean(env.TLS_KEY_FILE)) {
    throw new SetupError("Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.");
  }
  const isPublic = !localNetwork && (!isLoopback(env.HOST) || Boolean(env.TRUSTED_PROXY));
  if (isPublic) checkFitForPublic(env);
  const localReach = localNetwork ? "network" : "loopback";
  return {
    port: env.PORT,
    host: localNetwork && !environment.HOST ? "0.0.0.0" : env.HOST,
    reach: isPublic ? "public" : localReach,
    local: !isPublic,
    dataDir: path.resolve(env.DATA_DIR),
    keyFile: path.resolve(env.KEY_FILE),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    signInsPerHour: env.SIGN_INS_PER_HOUR,
    memberStorageMegabytes: env.MEMBER_STORAGE_MB,
    tls: env.TLS_CERT_FILE && { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE },
    trustedProxy: env.TRUSTED_PROXY,
  };
}
