import { router } from "expo-router";
import { useEffect, useMemo } from "react";
import { Linking } from "react-native";
import { useDispatch, useSelector, useStore } from "react-redux";
import { keepNudges, nudgeSender } from "../../notifications";
import { selectStage, selectWallClock } from "../../storage/selectors.js";
import { nudgesChanged } from "../../storage/slices/device.js";
import { statusChanged } from "../../storage/slices/status.js";
import { nudgePlan, openWindow } from "../../utils/habits/index.js";
import { profileOf } from "../../utils/records/types/profiles.js";
import { useBook, useStage } from "../store";
import { useReturns, useWhenSettled } from "./useWhenSettled";

async function reschedule({ getState, dispatch }, book) {
  const { times: earlier = [], asked } = getState().preferences.nudges ?? {};
  const now = Date.now();
  const lastSent = Math.max(0, ...earlier.filter((time) => time <= now));
  const { times } = nudgePlan(book, now, lastSent);
  let access = await nudgeSender.access();
  // The system's question is put once, when there is first something to send.
  if (access === "askable" && times.length > 0 && !asked) {
    dispatch(nudgesChanged({ asked: true }));
    access = await nudgeSender.requestAccess();
  }
  if (selectStage(getState()) !== "ready") return;
  dispatch(statusChanged({ nudgeAccess: access }));
  const planned = access === "granted" ? times : [];
  await keepNudges(planned);
  const known = [lastSent, ...planned].filter(Boolean);
  if (known.join() !== earlier.join()) dispatch(nudgesChanged({ times: known }));
}

/** Keeps the phone's scheduled nudges equal to those that are due, and none once signed out. */
export function useNudgeSchedule() {
  const store = useStore();
  const stage = useStage();
  const { access } = useNudgeAccess();
  const returns = useReturns();
  // What the system refuses is tried again at the next change or return.
  useWhenSettled((book) => reschedule(store, book).catch(() => {}), `${access} ${returns}`);

  useEffect(() => {
    if (stage === "signedOut") keepNudges([]).catch(() => {});
    if (stage === "ready") return nudgeSender.onOpened(() => router.navigate("/impulse"));
  }, [stage]);
}

export function useNudgeAccess() {
  const dispatch = useDispatch();
  const access = useSelector((state) => state.status.nudgeAccess);
  async function allow() {
    if (access === "denied") await Linking.openSettings();
    else dispatch(statusChanged({ nudgeAccess: await nudgeSender.requestAccess() }));
  }
  return { access, allow: ["askable", "denied"].includes(access) ? allow : null };
}

/** Whether the notification window is open, and whether Today must nudge in the phone's place. */
export function useTonight() {
  const book = useBook();
  const store = useStore();
  const night = useSelector((state) => openWindow(profileOf(book), selectWallClock(state)));
  const { access } = useNudgeAccess();
  const isDue = useMemo(
    () => Boolean(night) && nudgePlan(book, store.getState().clock).isDueNow,
    [book, night, store],
  );
  return { night, needsBanner: isDue && Boolean(access) && access !== "granted" };
}
