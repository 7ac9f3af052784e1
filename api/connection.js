// Joins the store to the server: who is signed in, the HTTP client, and the sync loop.
import { selectOwnChanges } from "../storage/selectors.js";
import { emailChanged, memberForgotten, sessionEnded, signedIn } from "../storage/slices/member.js";
import { openStore } from "../storage/store.js";
import { createClient } from "./client.js";
import { createSyncLoop } from "./syncLoop.js";

const TOKEN_KEY = "session-token";

/** `device` is what `openStore` needs, with `secrets` for the token, `server` and a `name`. */
export async function connect(device) {
  const storage = await openStore(device);
  const { store } = storage;
  // The keychain outlives a reinstall, so a token counts only beside the state that it belongs to.
  let token = store.getState().member.signedIn ? await device.secrets.get(TOKEN_KEY) : null;
  if (!token) store.dispatch(sessionEnded());

  async function dropToken() {
    token = null;
    await device.secrets.remove(TOKEN_KEY);
  }

  async function forgetMember() {
    await storage.loaded;
    store.dispatch(memberForgotten());
    device.clearExports?.();
    await Promise.all([dropToken(), storage.saveCache(), storage.saveQueue()]);
  }

  async function onRejected(body) {
    if (body?.deleted) return forgetMember();
    store.dispatch(sessionEnded());
    await dropToken();
  }

  const http = createClient(device.server, { token: () => token, onRejected });
  const loop = createSyncLoop(storage, http, device.now);

  return {
    ...storage,
    ...loop,
    http,
    forgetMember,
    waiting: () => selectOwnChanges(store.getState()).length,

    requestCode: (email) => http.post("/auth/request-code", { email }),

    async signIn(email, code) {
      const { data } = await http.post("/auth/verify", { email, code, device: device.name });
      if (store.getState().member.userId !== data.userId) await forgetMember();
      await device.secrets.set(TOKEN_KEY, data.token);
      token = data.token;
      store.dispatch(
        signedIn({ userId: data.userId, email: data.email, deviceId: device.newId() }),
      );
      await Promise.all([storage.saveQueue(), loop.sync()]);
    },

    requestEmailChange: (email) => http.post("/me/email/request", { email }),

    async confirmEmailChange(email, code) {
      const { data } = await http.post("/me/email/confirm", { email, code });
      store.dispatch(emailChanged(data.email));
    },

    /** The email may have been changed from another phone. Offline, the stored one stands. */
    refreshEmail: () =>
      http.get("/me").then(
        ({ data }) => store.dispatch(emailChanged(data.email)),
        () => {},
      ),

    /** Wipes the phone at once. With no signal, the session expires on the server by itself. */
    async signOut() {
      const headers = { Authorization: `Bearer ${token}` };
      await forgetMember();
      await http.post("/auth/sign-out", {}, { headers }).catch(() => {});
    },

    async deleteAccount() {
      await http.delete("/account");
      await forgetMember();
    },
  };
}
