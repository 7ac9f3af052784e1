/** A phone's modal keeps and returns the focus by itself. */
export function useDialogFocus() {}
