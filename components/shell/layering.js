/** Props for a navigator. A phone stacks its screens natively, and needs none. */
export const LAYERING = {};

export function presentationOf(isModal) {
  return isModal ? "modal" : "card";
}
