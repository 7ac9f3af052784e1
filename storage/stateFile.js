// redux-persist's storage: the member, the write queue and the phone's preferences, in one value
// apart from the cache, so that fetching the cache again never touches the queue.
import { UnreadableValue } from "./sealedValues.js";

const STATE_KEY = "state";
/** The queue is written after every edit, so it is compressed only once it has grown long. */
const MOST_LOOSE_CHANGES = 100;

/** Rejects when storage cannot be reached, since starting empty would then overwrite the queue. */
export async function openStateFile(values, onSaved) {
  let unreadable = false;
  const stored = await values.read(STATE_KEY).catch((error) => {
    if (!(error instanceof UnreadableValue)) throw error;
    unreadable = true;
    return null;
  });

  let latest;
  let saved;
  let work = Promise.resolve();
  async function saveLatest() {
    const state = latest;
    if (state === saved) return;
    try {
      const loose = state.outbox?.changes.length <= MOST_LOOSE_CHANGES;
      await values.put(STATE_KEY, await values.seal(state, { loose }));
      saved = state;
    } catch {
      // Reported through `onSaved`. The queue is still in memory, and is still sent.
    }
    onSaved(saved === state);
  }

  // One write at a time, so that an older state never lands after a newer one.
  const save = () => (work = work.then(saveLatest));

  return {
    unreadable,
    save,
    waitFor(promise) {
      work = work.then(() => promise);
    },
    getItem: async () => stored,
    setItem(_, state) {
      latest = { ...state };
      return save();
    },
    removeItem: () => values.remove([STATE_KEY]),
  };
}
