import { DENIED } from "./sources.js";

const SLEEP = "SleepSession";
const SDK_AVAILABLE = 3;
// Sleeping, light, deep and REM. A stage of 0 is unknown.
const ASLEEP = [2, 4, 5, 6];

function requireSleepIn(granted) {
  const isSleep = ({ accessType, recordType }) => accessType === "read" && recordType === SLEEP;
  if (!granted.some(isSleep)) throw new Error(DENIED);
}

function spansOf(session) {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== 0);
  const asleep =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP.includes(stage)) : [session];
  return asleep.map((span) => ({
    start: Date.parse(span.startTime),
    end: Date.parse(span.endTime),
  }));
}

export async function healthConnectStore(health) {
  if ((await health.getSdkStatus()) !== SDK_AVAILABLE || !(await health.initialize())) return null;
  return {
    name: "Health Connect",
    async requestAccess() {
      requireSleepIn(await health.requestPermission([{ accessType: "read", recordType: SLEEP }]));
    },
    async spansAsleep(start, end) {
      requireSleepIn(await health.getGrantedPermissions());
      const timeRangeFilter = {
        operator: "between",
        startTime: start.toISOString(),
        endTime: end.toISOString(),
      };
      const spans = [];
      let pageToken;
      do {
        const page = await health.readRecords(SLEEP, {
          timeRangeFilter,
          ...(pageToken && { pageToken }),
        });
        spans.push(...page.records.flatMap(spansOf));
        pageToken = page.pageToken;
      } while (pageToken);
      return spans;
    },
  };
}
