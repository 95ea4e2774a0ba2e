/*
 * On a phone, a covered screen keeps its layout. In a browser the navigators give it display: none,
 * where FlashList measures every row as zero high, loses its position and requests every page.
 */
[style*='display: none']:has(main) {
  display: flex !important;
  visibility: hidden;
}
