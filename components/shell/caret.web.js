// On every frame, Chromium searches a covered screen for a caret that a tap left in it. The caret
// is dropped before the tap is answered, while that needs no new layout.
document.addEventListener(
  "click",
  ({ target }) => target.closest("button") && document.getSelection().removeAllRanges(),
  true,
);
