// The parts of the two health libraries that the app calls, in the shapes that their types declare.

/** `samples` are `[start, end, value]`. */
export function fakeHealthKit(samples = []) {
  let asked = false;
  return {
    samples,
    isHealthDataAvailable: () => true,
    requestAuthorization: async ({ toRead, toShare }) => (asked = toRead.length === 1 && !toShare),
    getRequestStatusForAuthorization: async () => (asked ? 2 : 1),
    async queryCategorySamples(identifier, { limit, filter: { date } }) {
      if (!asked) throw new Error("Authorization not determined");
      return samples
        .map(([start, end, value]) => ({
          categoryType: identifier,
          startDate: new Date(start),
          endDate: new Date(end),
          value,
        }))
        .filter(({ startDate, endDate }) => endDate >= date.startDate && startDate < date.endDate)
        .slice(0, limit > 0 ? limit : undefined);
    },
  };
}

/** It gives one session a page. */
export function fakeHealthConnect(sessions, { grants = true, status = 3 } = {}) {
  let granted = [];
  return {
    getSdkStatus: async () => status,
    initialize: async () => true,
    requestPermission: async (wanted) => (granted = grants ? wanted : []),
    getGrantedPermissions: async () => granted,
    async readRecords(_, { timeRangeFilter: { startTime, endTime }, pageToken = "0" }) {
      const within = sessions.filter(
        (each) => each.startTime >= startTime && each.startTime < endTime,
      );
      const next = Number(pageToken) + 1;
      return {
        records: within.slice(next - 1, next),
        pageToken: next < within.length ? String(next) : "",
      };
    },
  };
}
