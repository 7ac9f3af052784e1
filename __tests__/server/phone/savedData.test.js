// Each file in test/saved/phone is a phone's storage as a release left it. They are never edited:
// a change of format adds a file, and a migration that keeps this test passing.
import fs from "node:fs";
import { blankDisk, startPhone } from "../../../test/phone.js";

const FOLDER = new URL("../../../test/saved/phone/", import.meta.url);

test.each(fs.readdirSync(FOLDER))("%s opens whole, with its unsent changes", async (name) => {
  const saved = JSON.parse(fs.readFileSync(new URL(name, FOLDER)));
  const phone = await startPhone({}, { disk: blankDisk(saved) });
  await phone.loaded;
  expect(phone.state().member).toMatchObject({ email: "saved@example.test", signedIn: true });
  expect(phone.state().outbox.changes).toHaveLength(saved.waiting);
  expect(JSON.parse(JSON.stringify(phone.book()))).toMatchObject(saved.book);
});
