// Three real stores edit one member's records against the real server, over a bad network, with
// restarts and clocks a day off. One seed always makes the same choices.
import { deepEqual, equal, ok } from "node:assert/strict";
import axios, { AxiosError } from "axios";
import { BUILT_IN_CATEGORIES } from "../constants/categories.js";
import { FULL_DAY_MS } from "../utils/durations.js";
import { FieldError } from "../utils/FieldError.js";
import { reserveBalance } from "../utils/habits/index.js";
import { RECORD_TYPES } from "../utils/records/index.js";
import { diceFor } from "./lives/dice.js";
import { signedInPhone } from "./phone.js";

const CLOCK_ERRORS = [0, FULL_DAY_MS, -FULL_DAY_MS];
const MERCHANTS = ["Elm Diner", "Corner Shop", "City Tram"];
const REWARD = 15_00;
const send = axios.getAdapter("http");

function badNetwork(random, conditions) {
  const cut = (request) => Promise.reject(new AxiosError("Network Error", "ERR_NETWORK", request));
  return async (request) => {
    const luck = conditions.isBad ? random() : 1;
    if (luck < 0.2) return cut(request);
    if (luck < 0.35) await send(request);
    const reply = await send(request);
    return luck >= 0.35 && luck < 0.55 ? cut(request) : reply;
  };
}

// `promised` holds what must be there at the end. Each phone writes only its own field of the
// `shared` rows, so all of those must survive; the other rows are fought over.
function editsOf({ random, pick, promised, contributed, goalId, habitId }) {
  const someDay = () => `2026-0${1 + Math.floor(random() * 4)}-1${Math.floor(random() * 9)}`;
  const someAmount = () => -1 - Math.floor(random() * 9000);
  const spending = (phone) =>
    [...BUILT_IN_CATEGORIES, ...phone.records("categories")].filter(
      ({ kind }) => kind === "expense",
    );
  const newRow = (phone) =>
    phone.create("transactions", {
      amount: someAmount(),
      date: someDay(),
      merchant: pick(MERCHANTS),
    });
  const withRow = (phone, isShared, work) => {
    const row = pick(
      phone.records("transactions").filter(({ id }) => promised.has(id) === isShared),
    );
    if (row) work(row.id);
  };
  const ownField = [
    () => ({ note: `note ${random()}` }),
    () => ({ amount: someAmount() }),
    () => ({ date: someDay() }),
  ];
  const editOwnField = (phone, number) =>
    withRow(phone, true, (id) => {
      const fields = ownField[number]();
      phone.edit("transactions", id, fields);
      Object.assign(promised.get(id), fields);
    });
  const cashIn = (phone) => {
    const day = {
      habitId,
      date: pick(["2026-03-02", "2026-03-03"]),
    };
    phone.create("reward-payouts", { habitLogId: phone.create("habit-logs", day).id });
  };
  return [
    newRow,
    (phone) => promised.set(newRow(phone).id, {}),
    editOwnField,
    editOwnField,
    (phone) => withRow(phone, false, (id) => phone.edit("transactions", id, pick(ownField)())),
    (phone) =>
      withRow(phone, random() < 0.5, (id) =>
        phone.edit("transactions", id, { categoryId: pick(spending(phone)).id }),
      ),
    (phone) => withRow(phone, false, (id) => phone.remove("transactions", id)),
    (phone) => phone.create("categories", { name: pick(["Pets", "Gifts", "Garden"]) }),
    (phone) =>
      phone
        .records("categories")
        .slice(0, 1)
        .forEach(({ id }) => phone.remove("categories", id)),
    (phone) =>
      phone.create("merchant-rules", {
        merchant: pick(MERCHANTS),
        categoryId: pick(spending(phone)).id,
      }),
    (phone) => phone.create("profiles", { name: `Name ${random()}` }),
    (phone) => {
      contributed.push(phone.create("goal-contributions", { goalId, amount: -someAmount() }).id);
    },
    cashIn,
    cashIn,
    (phone) => phone.create("reserve-entries", { amount: REWARD }),
    (phone) => {
      const entry = pick(phone.records("reserve-entries"));
      if (entry) phone.remove("reserve-entries", entry.id);
    },
  ];
}

function everyRecord(phone) {
  return Object.keys(RECORD_TYPES).map((type) => phone.records(type));
}

/** Throws unless every phone, and a new one, ends with the same records and every promise kept. */
export async function simulateSync(standIn, seed, steps = 60) {
  const { whole, pick } = diceFor(seed);
  const random = () => whole(0, 999_999) / 1_000_000;
  const promised = new Map();
  const contributed = [];
  const conditions = { isBad: false };
  const { email, call } = await standIn.onboard();
  const { id: goalId } = await call("POST", "/goals", { name: "Bike", target: 500 });
  const { id: habitId } = await call("POST", "/habits", {
    name: "Cook",
    rewardAmount: REWARD / 100,
  });
  await call("POST", "/reserve-entries", { amount: 20 });
  const edits = editsOf({ random, pick, promised, contributed, goalId, habitId });
  const phones = [];
  for (const error of CLOCK_ERRORS) {
    const options = { adapter: badNetwork(random, conditions), now: () => Date.now() + error };
    phones.push(await signedInPhone(standIn, email, options));
  }

  conditions.isBad = true;
  for (let step = 0; step < steps; step++) {
    const number = Math.floor(random() * phones.length);
    const phone = phones[number];
    const luck = random();
    if (luck < 0.3) await phone.sync();
    else if (luck < 0.38) phones[number] = await phone.saveQueue().then(phone.restart);
    else {
      try {
        pick(edits)(phone, number);
      } catch (error) {
        if (!(error instanceof FieldError)) throw error;
      }
    }
  }

  conditions.isBad = false;
  for (const phone of [...phones, ...phones]) ok(await phone.sync(), `seed ${seed}: a sync failed`);
  const witness = await signedInPhone(standIn, email);
  for (const phone of phones) {
    equal(phone.state().outbox.changes.length, 0);
    deepEqual(everyRecord(phone), everyRecord(witness), `seed ${seed}: the phones differ`);
  }
  for (const [id, fields] of promised) {
    const row = witness.records("transactions").find((each) => each.id === id);
    deepEqual(row, { ...row, id, ...fields }, `seed ${seed}: a write is missing`);
  }
  const idsOf = (type, field = "id") => witness.records(type).map((record) => record[field]);
  const paid = idsOf("reward-payouts", "habitLogId");
  deepEqual(idsOf("goal-contributions").sort(), contributed.sort(), `seed ${seed}: a goal is off`);
  equal(new Set(paid).size, paid.length, `seed ${seed}: a reward was paid twice`);
  ok(reserveBalance(witness.book()) >= 0, `seed ${seed}: the reserve is overdrawn`);
  return promised.size;
}
