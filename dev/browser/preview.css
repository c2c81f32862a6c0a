/* A phone draws no focus outline; the text fields draw their own focused border. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}
