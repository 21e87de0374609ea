/* A phone's multiline input grows with its text. A browser needs to be told. */
textarea {
  field-sizing: content;
}
