body {
  /* Korean wraps between words, not between syllables. */
  word-break: keep-all;
  /* Avoids a single word on a paragraph's last line. */
  text-wrap-style: pretty;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

/*
 * Icons and text get React Native's flex defaults, so that a row lays out as it does on a phone.
 * `:where` has no specificity, so a component's own style wins.
 */
:where(svg, [dir='auto']) {
  flex-shrink: 0;
}

:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
