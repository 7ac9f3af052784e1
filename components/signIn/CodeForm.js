import { useServerAction } from "../../hooks/member";
import { TABULAR } from "../../src/design";
import { Button, Column, Notice, Text, TextField, useRecordForm } from "../ui";

const CODE_LENGTH = 6;
const SPACED_DIGITS = { ...TABULAR, letterSpacing: 8, textAlign: "center" };

/** Takes the six digits, typed, pasted or filled in, and submits them once they are all there. */
export function CodeForm({ emailCode, confirmTitle, onConfirm }) {
  const { sent, secondsToResend, send } = emailCode;
  const form = useRecordForm({ code: "" }, ({ code }) => onConfirm(sent.email, code), {
    guarded: false,
  });
  const resending = useServerAction();

  function enter(text) {
    const code = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    form.set("code", code);
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <Column gap="lg">
      <Text tone="muted">
        {sent.delivery === "terminal"
          ? `This server sends no mail. The code for ${sent.email} is in the terminal that runs it.`
          : `We sent a code to ${sent.email}. It works for 10 minutes.`}
      </Text>
      <TextField
        large
        autoFocus
        selectTextOnFocus
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        style={SPACED_DIGITS}
        onSubmit={form.submit}
        {...form.field("code")}
        onChange={enter}
      />
      <Notice tone="bad" message={form.error ?? resending.error} />
      <Button title={confirmTitle} busy={form.busy} onPress={form.submit} />
      <Button
        variant="quiet"
        title={secondsToResend > 0 ? `Send a new code in ${secondsToResend} s` : "Send a new code"}
        disabled={secondsToResend > 0}
        busy={resending.busy}
        onPress={() => resending.run(() => send(sent.email).then(() => form.reset()))}
      />
    </Column>
  );
}
