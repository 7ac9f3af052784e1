/** A download belongs to the member, so there is nothing to clear. */
export function clearHandedOffFiles() {}

export async function handOffFile(name, bytes, type) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
