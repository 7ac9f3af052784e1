import { Button, Column, Notice, TextField, useRecordForm } from "../ui";

export function EmailForm({ label = "Email", initialEmail = "", onSend }) {
  const form = useRecordForm({ email: initialEmail }, ({ email }) => onSend(email), {
    guarded: false,
  });
  return (
    <Column>
      <TextField
        label={label}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmit={form.submit}
        {...form.field("email")}
      />
      <Notice tone="bad" message={form.error} />
      <Button title="Send me a code" busy={form.busy} onPress={form.submit} />
    </Column>
  );
}
