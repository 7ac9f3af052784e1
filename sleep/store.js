/** The device's health store, or null. A browser has none; each phone has a file of its own. */
export async function openHealthStore() {
  return null;
}
