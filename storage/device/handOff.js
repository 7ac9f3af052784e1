import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

function folder() {
  return new Directory(Paths.cache, "exports");
}

/** An export is not encrypted. It stays only until the next start, as its receiver may read it late. */
export function clearHandedOffFiles() {
  if (folder().exists) folder().delete();
}

export async function handOffFile(name, bytes, mimeType) {
  clearHandedOffFiles();
  folder().create();
  const file = new File(folder(), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: "Export your data" });
}
