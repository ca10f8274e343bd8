body {
  /* Korean wraps between words, not between syllables. */
  word-break: keep-all;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}
