import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { keepCache } from "./cacheKeeper.js";
import { sealedValues } from "./sealedValues.js";
import { shelfFiles } from "./shelfFiles.js";
import { cacheReducer } from "./slices/cache.js";
import { clock, clockTicked, preferences } from "./slices/device.js";
import { member, memberForgotten } from "./slices/member.js";
import { outboxReducer } from "./slices/outbox.js";
import { status, statusChanged } from "./slices/status.js";
import { openStateFile } from "./stateFile.js";

const STATE_VERSION = 1;

const everySlice = combineReducers({
  member: member.reducer,
  outbox: outboxReducer,
  cache: cacheReducer,
  status: status.reducer,
  preferences: preferences.reducer,
  clock: clock.reducer,
});

function rootReducer(state, action) {
  const kept = memberForgotten.match(action)
    ? { preferences: state.preferences, clock: state.clock }
    : state;
  return everySlice(kept, action);
}

function persistedReducer(storage) {
  const config = {
    key: "state",
    version: STATE_VERSION,
    whitelist: ["member", "outbox", "preferences"],
    storage,
    serialize: false,
    deserialize: false,
    // By default a slow read is given up on, and the queue is then overwritten.
    timeout: 0,
  };
  return persistReducer(config, rootReducer);
}

/**
 * Opens the store with the recent months in it; `loaded` resolves once the older ones are too.
 * `device` supplies `{ keyValues, openCipher, newId, now }`, and `cacheRoom` to override the default.
 */
export async function openStore(device) {
  const values = sealedValues(device.keyValues, await device.openCipher());
  const stateFile = await openStateFile(values, (succeeded) =>
    store.dispatch(statusChanged({ queueUnsaved: !succeeded })),
  );
  const store = configureStore({
    reducer: persistedReducer(stateFile),
    // The development checks walk the whole history on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: device },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  store.dispatch(clockTicked(device.now()));

  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  store.dispatch(statusChanged({ queueUnreadable: stateFile.unreadable }));

  const files = shelfFiles(values, { room: device.cacheRoom, newId: device.newId });
  if (!store.getState().member.userId) await files.erase();
  const cache = await keepCache(store, files, device);

  return {
    store,
    loaded: cache.loaded,
    saveCache: cache.save,
    /** For when changes leave the queue: on disk they must be in the cache first. */
    saveCacheBeforeQueue: () => stateFile.waitFor(cache.save()),
    async saveQueue() {
      await persistor.flush();
      await stateFile.save();
    },
  };
}
