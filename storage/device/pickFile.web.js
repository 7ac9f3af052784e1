import { getDocumentAsync } from "expo-document-picker";

export async function pickFile(mostBytes) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ name, size, file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return { name, size, bytes: size > mostBytes ? null : await file.arrayBuffer() };
}
