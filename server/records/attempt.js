/** `{ value }` or `{ error }`. For rules that are given a member's input before it is checked. */
export function attempt(work) {
  try {
    return { value: work() };
  } catch (error) {
    return { error };
  }
}
