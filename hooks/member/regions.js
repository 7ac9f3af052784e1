// Currencies and time zones: the lists to choose from, and what the device suggests.
import ZONE_NAMES from "@vvo/tzdb/time-zones-names.json";
import currencyByRegion from "country-to-currency";
import CURRENCIES from "currency-codes/data";
import { getCalendars, getLocales } from "expo-localization";
import { isTimeZone } from "../../utils/calendar.js";

export function deviceCurrency() {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? currencyByRegion[regionCode] ?? "USD";
}

export function deviceTimeZone() {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : "UTC";
}

function withFirst(first, values) {
  return [...new Set([...first, ...values])];
}

/** Currencies that a country uses, the likeliest first. */
export function currencyOptions(chosen) {
  const names = new Map(CURRENCIES.map(({ code, currency }) => [code, currency]));
  const codes = withFirst(
    [chosen, deviceCurrency(), "USD", "EUR", "GBP"],
    Object.values(currencyByRegion).sort(),
  );
  return codes.map((code) => ({
    value: code,
    label: names.has(code) ? `${names.get(code)} (${code})` : code,
  }));
}

export function zoneLabel(zone) {
  return zone.replace(/_/g, " ");
}

export function timeZoneOptions(chosen) {
  const zones = withFirst([chosen, deviceTimeZone(), "UTC"], ZONE_NAMES);
  return zones.map((zone) => ({ value: zone, label: zoneLabel(zone) }));
}
