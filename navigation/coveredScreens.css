/*
 * The navigators take a covered screen out of the layout. Its list would then measure every row as having no height,
 * draw them all, ask for more and lose its place. On a phone, a covered screen keeps its size.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
