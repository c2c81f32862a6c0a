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

/* react-native-web draws a thin, teal switch. These rules give it a phone's proportions. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px !important;
  left: 2px !important;
  width: 26px !important;
  height: 26px !important;
  margin: 0 !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone keeps a covered screen laid out, so its lists keep their scroll position. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
