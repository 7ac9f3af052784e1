import { createContext, useContext, useEffect, useRef, useState } from "react";
import { Provider } from "react-redux";
import { connect } from "../../api/connection.js";
import { claimDevice, watchForeground } from "../../storage/device";
import { clockTicked } from "../../storage/slices/device.js";
import { MINUTE_MS } from "../../utils/durations.js";

const FIRST_SCREEN_MS = 400;
const DISPLACED = "The app is open in another tab. Everything you entered here is there too.";

const ConnectionContext = createContext(null);

/** `{ http, sync, signIn, signOut, … }`. `sync()` never rejects: it resolves to whether it worked. */
export function useServer() {
  return useContext(ConnectionContext);
}

/** Runs the clock and the sync loop while it is mounted. */
function ConnectionProvider({ connection, children }) {
  useEffect(() => {
    let timer;
    function tick() {
      clearTimeout(timer);
      connection.store.dispatch(clockTicked(Date.now()));
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function follow(isInFront) {
      tick();
      connection.setAutomatic(isInFront);
      if (!isInFront) connection.saveQueue();
    }
    follow(true);
    const stopWatching = watchForeground(follow);
    return () => {
      stopWatching();
      clearTimeout(timer);
      connection.setAutomatic(false);
    };
  }, [connection]);

  return (
    <ConnectionContext value={connection}>
      <Provider store={connection.store}>{children}</Provider>
    </ConnectionContext>
  );
}

/** Renders its children once the cache is read. If it cannot be, the error boundary says why. */
export function StoreGate({ children }) {
  const [{ connection, error }, setOpened] = useState({});
  const onShown = useRef(null);

  useEffect(() => {
    const fail = (cause) => setOpened({ error: cause });
    const firstScreenShown = new Promise((resolve) => (onShown.current = resolve));
    claimDevice(() => fail(Object.assign(new Error(DISPLACED), { displaced: true })))
      .then((device) => connect({ ...device, firstScreenShown }))
      .then((opened) => setOpened((state) => ({ ...state, connection: opened })), fail);
  }, []);

  useEffect(() => {
    const timer = connection && setTimeout(onShown.current, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [connection]);

  if (error) throw error;
  return connection ? (
    <ConnectionProvider connection={connection}>{children}</ConnectionProvider>
  ) : null;
}
