/* The stack takes a covered screen out of the layout. Its list would then measure every row as empty,
   mount them all and lose its place, so the screen keeps its layout and is only hidden. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
