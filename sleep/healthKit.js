import { DENIED } from "./sources.js";

const SLEEP = "HKCategoryTypeIdentifierSleepAnalysis";
const ACCESS = { toRead: [SLEEP] };
const ALREADY_ASKED = 2;
// Unspecified, core, deep and REM. The others are "in bed" and "awake".
const ASLEEP = [1, 3, 4, 5];
const NO_LIMIT = 0;

/** HealthKit never tells that reading was refused: it looks like having no samples. */
export function healthKitStore(kit) {
  if (!kit.isHealthDataAvailable()) return null;
  return {
    name: "Apple Health",
    async requestAccess() {
      if (!(await kit.requestAuthorization(ACCESS))) throw new Error(DENIED);
    },
    async spansAsleep(startDate, endDate) {
      // A query before the member has been asked crashes the app.
      const status = await kit.getRequestStatusForAuthorization(ACCESS);
      if (status !== ALREADY_ASKED) throw new Error(DENIED);
      const samples = await kit.queryCategorySamples(SLEEP, {
        limit: NO_LIMIT,
        filter: { date: { startDate, endDate } },
      });
      return samples
        .filter(({ value }) => ASLEEP.includes(value))
        .map((sample) => ({ start: sample.startDate.getTime(), end: sample.endDate.getTime() }));
    },
  };
}
