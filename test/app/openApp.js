import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderRouter, screen } from "expo-router/testing-library";
import { connect } from "../../api/connection.js";
import { claimDevice } from "../../storage/device";
import { createRecord } from "../../storage/edits.js";
import { signedIn } from "../../storage/slices/member.js";

const PLAN = [
  "budget-plans",
  { periodStart: "2020-01-01", incomeEstimate: 4000_00, savingsPercent: 20 },
];

/**
 * Renders the whole app, as on a phone with no signal, for a member who has made `records`: each is
 * `[type, fields]`. They are written through the real store, and the app reads them from its disk.
 * `fields` may be a function of the latest record of each type, which is also what is returned.
 */
export async function openApp(route, records = []) {
  await AsyncStorage.clear();
  const device = await claimDevice();
  const { store, saveQueue } = await connect(device);
  await device.secrets.set("session-token", "token");
  store.dispatch(
    signedIn({ userId: device.newId(), email: "member@example.test", deviceId: device.newId() }),
  );
  const latest = {};
  for (const [type, fields] of [PLAN, ...records]) {
    const given = typeof fields === "function" ? fields(latest) : fields;
    latest[type] = store.dispatch(createRecord(type, given));
  }
  await saveQueue();
  renderRouter("app", { initialUrl: route });
  await screen.findAllByRole("heading", {}, { timeout: 30_000 });
  return latest;
}
