import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

// iOS hands over a copy by itself, which a second would leave behind. Android hands over the original.
const ONE_COPY = { copyToCacheDirectory: Platform.OS !== "ios" };

/** `{ name, size, bytes }`, or null if the member cancels. Over `mostBytes` it is left unread. */
export async function pickFile(mostBytes) {
  // Any type, since phones know none for OFX or QIF.
  const { assets } = await getDocumentAsync(ONE_COPY);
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
