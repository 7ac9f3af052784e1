import { useNavigation } from "expo-router/react-navigation";
import { useCallback, useEffect, useMemo, useSyncExternalStore } from "react";
import { useSelector, useStore } from "react-redux";
import {
  selectProfile,
  selectStage,
  selectSyncStatus,
  selectWallClock,
} from "../../storage/selectors.js";
import { momentLabel } from "../../utils/dateLabels.js";
import { showMoney } from "../../utils/money.js";
import { bookWhileShown } from "./bookWhileShown";
import { useServer } from "./StoreGate";

/** The member's records with queued edits on top. A hidden screen catches up when it is shown. */
export function useBook() {
  const store = useStore();
  const navigation = useNavigation();
  const { subscribe, read } = useMemo(() => bookWhileShown(store, navigation), [store, navigation]);
  return useSyncExternalStore(subscribe, read);
}

export function useProfile() {
  return useSelector(selectProfile);
}

export function useToday() {
  return useSelector((state) => selectWallClock(state).day);
}

export function useMoney() {
  const currency = useSelector((state) => selectProfile(state).currency);
  return useCallback((hundredths, options) => showMoney(hundredths, currency, options), [currency]);
}

export function useMember() {
  return useSelector((state) => state.member);
}

export function useStage() {
  return useSelector(selectStage);
}

/** Pass `pick` to render again only when that part changes. */
export function useSyncStatus(pick = (status) => status) {
  return useSelector((state) => pick(selectSyncStatus(state)));
}

/** Fetches any months too old to fit on the phone. Returns the first month held, while some are missing. */
export function useWholeHistory() {
  const { loadWholeHistory } = useServer();
  useEffect(() => void loadWholeHistory(), [loadWholeHistory]);
  return useSelector((state) => state.cache.missingBefore);
}

/** Gives "Today at 21:05" for an instant, in the member's time zone. */
export function useMomentLabel() {
  const { timezone } = useProfile();
  const today = useToday();
  return (instant) => momentLabel(instant, timezone, today);
}
