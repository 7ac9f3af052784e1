import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { statusChanged } from "../../storage/slices/status.js";
import { DEFAULT_SAVINGS_PERCENT, planChange } from "../../utils/budget/index.js";
import { monthOf } from "../../utils/calendar.js";
import { FieldError } from "../../utils/FieldError.js";
import { readTypedAmount } from "../../utils/money.js";
import { validFields } from "../../utils/records/changes.js";
import { useBook, useRecordActions, useToday } from "../store";
import { deviceCurrency, deviceTimeZone } from "./regions";

export function useOnboarding() {
  const dispatch = useDispatch();
  const book = useBook();
  const today = useToday();
  const { create } = useRecordActions();
  const [step, setStep] = useState(1);
  const [income, setIncome] = useState(null);
  const [savingsPercent, setSavingsPercent] = useState(DEFAULT_SAVINGS_PERCENT);
  const [firstCurrency] = useState(deviceCurrency);

  // The budget exists from step 3 on, which would otherwise end the onboarding.
  useEffect(() => void dispatch(statusChanged({ onboarding: true })), [dispatch]);

  function saveIncome({ incomeEstimate: typed, currency }) {
    const incomeEstimate = readTypedAmount(typed, "incomeEstimate");
    if (incomeEstimate === null) {
      throw new FieldError("incomeEstimate", "Enter your monthly income. A rough figure is fine.");
    }
    validFields("budget-plans", { periodStart: `${monthOf(today)}-01`, incomeEstimate });
    create("profiles", { currency, timezone: deviceTimeZone() });
    setIncome(incomeEstimate);
    setStep(2);
  }

  function saveBudget() {
    create("budget-plans", planChange(book, today, { incomeEstimate: income, savingsPercent }));
    setStep(3);
  }

  return {
    step,
    income,
    savingsPercent,
    setSavingsPercent,
    firstCurrency,
    saveIncome,
    saveBudget,
    goBack: () => setStep(step - 1),
    finish: () => dispatch(statusChanged({ onboarding: false })),
  };
}
