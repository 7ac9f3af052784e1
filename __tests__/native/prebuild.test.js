// What `expo prebuild` makes of app.json and plugins/. Nothing is compiled.
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const ENV = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

let project;
const read = (file) => fs.readFile(path.resolve(project, file), "utf8");
const runExpo = (tool, ...args) =>
  promisify(execFile)(process.execPath, [`node_modules/expo/bin/${tool}`, ...args], {
    cwd: project,
    env: ENV,
  });
const matchesIn = async (file, pattern) =>
  [...(await read(file)).matchAll(pattern)].map(([, found]) => found);

beforeAll(async () => {
  project = await fs.mkdtemp(path.join(os.tmpdir(), "budget-prebuild-"));
  for (const name of ["app.json", "assets", "package.json", "plugins"]) {
    await fs.cp(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  await fs.symlink(path.join(ROOT, "node_modules"), path.join(project, "node_modules"), "junction");
  const prebuild = () => runExpo("cli", "prebuild", "--no-install", "--no-clean");
  // A second run must add nothing twice.
  await prebuild().then(prebuild);
});
afterAll(() => fs.rm(project, { recursive: true }));

describe("Android", () => {
  const MANIFEST = "android/app/src/main/AndroidManifest.xml";

  const ASKED = /<uses-permission\s[^>]*name="(?:android\.permission\.)?([^"]+)"/g;
  const BLOCKED = new RegExp(`${ASKED.source}[^>]*tools:node="remove"`, "g");

  async function linkedManifests() {
    const found = async (command) =>
      JSON.parse((await runExpo("autolinking", command, "-p", "android", "--json")).stdout);
    const [{ modules }, { dependencies }] = await Promise.all(
      ["resolve", "react-native-config"].map(found),
    );
    return [
      ...modules.flatMap(({ projects }) => projects),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
      .filter(existsSync);
  }

  test("with its linked libraries, asks only for what is used", async () => {
    const manifests = [MANIFEST, ...(await linkedManifests())];
    const asked = await Promise.all(manifests.map((file) => matchesIn(file, ASKED)));
    const blocked = await matchesIn(MANIFEST, BLOCKED);
    expect(new Set(asked.flat().filter((name) => !blocked.includes(name)))).toEqual(
      new Set([
        "INTERNET",
        "VIBRATE",
        "health.READ_SLEEP",
        "POST_NOTIFICATIONS",
        "RECEIVE_BOOT_COMPLETED",
      ]),
    );
  });

  test("allows no backup and no cleartext", async () => {
    expect(await read(MANIFEST)).toContain('android:allowBackup="false"');
    expect(await read(MANIFEST)).not.toContain("usesCleartextTraffic");
  });

  test("both of Health Connect's privacy links lead to a screen, from a cold or a warm start", async () => {
    const activity = "android/app/src/main/java/app/habitbudget/MainActivity.kt";
    const actions = await matchesIn(MANIFEST, /<action android:name="([^"]*PERMISSION[^"]*)"/g);
    expect(await matchesIn(activity, /action == "(.+)"/g)).toEqual(actions);
    expect(await matchesIn(activity, /linkToPrivacyIfAsked\(intent\)[^]*?super\.(\w+)/g)).toEqual([
      "onNewIntent",
      "onCreate",
    ]);
    const [route] = await matchesIn(activity, /"habitbudget:\/\/(.+)"/g);
    expect((await fs.stat(path.join(ROOT, "app", `${route}.js`))).isFile()).toBe(true);
  });
});

describe("iOS", () => {
  test("asks only to read health data", async () => {
    const keysIn = (file) => matchesIn(`ios/HabitBudget/${file}`, /<key>(.+)<\/key>/g);
    const reasons = (await keysIn("Info.plist")).filter((key) => key.endsWith("UsageDescription"));
    expect(reasons).toEqual(["NSHealthShareUsageDescription"]);
    expect(await keysIn("HabitBudget.entitlements")).toEqual(["com.apple.developer.healthkit"]);
  });

  test("a release loses the one exemption from HTTPS", async () => {
    const exempt = await matchesIn("ios/HabitBudget/Info.plist", /(NSAllows\w+)<\/key>\s*<true/g);
    const project = "ios/HabitBudget.xcodeproj/project.pbxproj";
    expect(exempt).toEqual(["NSAllowsLocalNetworking"]);
    expect(await matchesIn(project, /plutil -replace \w+\.(\w+) -bool NO/g)).toEqual(exempt);
  });
});
