import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** `{ name, size, bytes }`, or null if the member cancels. Over `mostBytes` it is left unread. */
export async function pickFile(mostBytes) {
  // Any type, since phones know none for OFX or QIF.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    const { size } = copy;
    return {
      name: assets[0].name,
      size,
      bytes: size > mostBytes ? null : await copy.arrayBuffer(),
    };
  } finally {
    // The copy holds a full account number, and the cache is not encrypted.
    copy.delete();
  }
}
