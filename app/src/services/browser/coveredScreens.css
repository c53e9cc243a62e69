/*
 * The browser's stack takes a covered screen out of the layout. FlashList then measures every
 * row as empty, mounts them all and loses its place. Hidden this way, the screen keeps its size.
 * Not `content-visibility`: once a list measures itself under two of those, Chromium never shows them again.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A tab that is not the active one only moves behind it, where it would be painted and take focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
