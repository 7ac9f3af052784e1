import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { get, useForm, useWatch } from "react-hook-form";
import { useConfirm } from "../overlays/Overlays";

const DISCARD = {
  title: "Discard your changes?",
  message: "What you entered has not been saved.",
  confirmTitle: "Discard",
  cancelTitle: "Keep editing",
  destructive: true,
};

/**
 *     const form = useRecordForm({ name: "", target: "" }, (values) => {
 *       create("goals", { name: values.name, target: readTypedAmount(values.target, "target") });
 *       leaveScreen("/goals");
 *     });
 *     <TextField label="Name" {...form.field("name")} />
 *     <Notice tone="bad" message={form.error} />
 *     <Button title="Save" busy={form.busy} onPress={form.submit} />
 *
 * `save` may be async. A FieldError that it throws shows beside its field, which takes the focus,
 * and any other error in `form.error`. Leaving the screen with unsaved input asks first, unless
 * `guarded` is false. A FormSheet does the same, through `form.leave(close)`.
 * `release()` lets go without a question.
 */
export function useRecordForm(defaultValues, save, { guarded = true } = {}) {
  const { control, formState, ...form } = useForm({ defaultValues });
  const { errors, isDirty } = formState;
  const [busy, setBusy] = useState(false);
  const values = useWatch({ control });
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const inputs = useRef({});

  async function leave(go) {
    if (!guarded || !isDirty || isReleased.current || (await confirm(DISCARD))) go();
  }

  usePreventRemove(guarded && isDirty, ({ data }) => leave(() => navigation.dispatch(data.action)));

  function set(name, value) {
    isReleased.current = false;
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors([name, "root"]);
  }

  // Not the library's `handleSubmit`, which draws the form three times before the screen can close.
  async function submit() {
    const entered = form.getValues();
    form.clearErrors();
    isReleased.current = true;
    try {
      const saving = save(entered);
      if (!saving?.then) return;
      setBusy(true);
      await saving.finally(() => setBusy(false));
    } catch (error) {
      isReleased.current = false;
      form.setError(get(entered, error.field) === undefined ? "root" : error.field, {
        message: error.message,
      });
      inputs.current[error.field]?.focus();
    }
  }

  return {
    values,
    set,
    submit,
    leave,
    reset: form.reset,
    release: () => void (isReleased.current = true),
    busy,
    error: errors.root?.message,
    field: (name) => ({
      value: get(values, name),
      error: get(errors, name)?.message,
      onChange: (value) => set(name, value),
      inputRef: (input) => void (inputs.current[name] = input),
    }),
  };
}
