/*
 * The browser's stack takes a covered screen out of the layout. FlashList then measures every
 * row as empty, mounts them all and loses its place. Hidden this way, the screen keeps its size.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
