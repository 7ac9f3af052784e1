import { useEffect, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { useConfirm } from "../../components/ui";
import { DENIED, openSleepSource } from "../../sleep";
import { selectBook, selectProfile } from "../../storage/selectors.js";
import { statusChanged } from "../../storage/slices/status.js";
import { shiftDay } from "../../utils/calendar.js";
import { nightUpdates } from "../../utils/habits/index.js";
import { recordsOf } from "../../utils/records/book.js";
import { useProfile, useRecordActions, useStage, useSyncStatus, useToday } from "../store";
import { useReturns } from "./useWhenSettled";

// As far back as Health Connect lets an app read.
const DAYS_READ = 30;
const NO_STORE =
  "This device has no health store. Connect sleep in the phone app, with Apple Health or Health Connect.";
const REFUSED = "Access to sleep was not given. Allow it in your phone’s health settings.";
const UNREACHABLE = "The health store did not answer. Try again.";
const DISCONNECT = {
  title: "Disconnect sleep?",
  message:
    "Reading stops, and your nights are removed from this app on every device. Your health store keeps its own.",
  confirmTitle: "Disconnect",
  destructive: true,
};

export function useSleepDenied() {
  return useSelector((state) => state.status.sleepDenied);
}

/** Reads the nights at each return to the app. It only adds and corrects: an empty read erases nothing. */
export function useSleepReading() {
  const store = useStore();
  const { create, remove } = useRecordActions();
  const { sleepConnected, timezone } = useProfile();
  const isCaughtUp = useSyncStatus(({ caughtUp }) => caughtUp);
  const isOn = useStage() === "ready" && sleepConnected;
  const today = useToday();
  const returns = useReturns();
  const isDenied = useSleepDenied();

  useEffect(() => {
    if (!isOn) return;
    async function read() {
      const { userId } = store.getState().member;
      const source = await openSleepSource(timezone);
      const nights = (await source?.getNights(shiftDay(today, -DAYS_READ), today)) ?? [];
      const state = store.getState();
      if (state.member.userId !== userId || !selectProfile(state).sleepConnected) return;
      for (const night of nightUpdates(selectBook(state), nights)) create("sleep-nights", night);
      store.dispatch(statusChanged({ sleepDenied: false }));
    }
    // Any other failure, such as a locked phone, is tried again at the next return.
    read().catch(({ message }) => {
      if (message === DENIED) store.dispatch(statusChanged({ sleepDenied: true }));
    });
  }, [isOn, isDenied, timezone, today, returns, store, create]);

  // Nights that this phone queued while another was disconnecting arrive after the removal.
  useEffect(() => {
    if (!isCaughtUp || sleepConnected) return;
    async function removeLateNights() {
      const nights = recordsOf(selectBook(store.getState()), "sleep-nights");
      const source = nights.length > 0 && (await openSleepSource(timezone));
      if (!source || selectProfile(store.getState()).sleepConnected) return;
      for (const night of nights)
        if (night.source === source.name) remove("sleep-nights", night.id);
    }
    removeLateNights().catch(() => {});
  }, [isCaughtUp, sleepConnected, timezone, store, remove]);
}

export function useSleepConnection() {
  const store = useStore();
  const confirm = useConfirm();
  const { create } = useRecordActions();
  const { sleepConnected, timezone } = useProfile();
  const isDenied = useSleepDenied();
  const [problem, setProblem] = useState(null);

  async function connect() {
    setProblem(null);
    try {
      const source = await openSleepSource(timezone);
      if (!source) return setProblem(NO_STORE);
      await source.requestAccess();
      create("profiles", { sleepConnected: true });
      store.dispatch(statusChanged({ sleepDenied: false }));
    } catch ({ message }) {
      setProblem(message === DENIED ? REFUSED : UNREACHABLE);
    }
  }

  async function disconnect() {
    if (await confirm(DISCONNECT)) create("profiles", { sleepConnected: false });
  }

  return { isConnected: sleepConnected, isDenied, problem, connect, disconnect };
}
