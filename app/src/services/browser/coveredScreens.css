/*
 * The browser's stack takes a covered screen out of the layout. FlashList then measures every
 * row as empty, mounts them all and loses its place. Hidden this way, the screen keeps its size,
 * and unlike with `visibility` none of its elements is styled again.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A tab that is not the active one only moves behind it, where it would be painted and take focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
