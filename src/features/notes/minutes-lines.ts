const MAX_HEADING_LENGTH = 32
const LIST_MARKER_PATTERN = /^\s*(?:[-*•]|\d+[.)、])/
const SENTENCE_END_PATTERN = /[.!?。！？…]$/

export interface MinutesLine {
  text: string
  isHeading: boolean
}

/**
 * Splits the minutes, which are plain text in any language, into lines. A heading is the short
 * first line of a paragraph that has more lines, unless it is a sentence or a list item.
 */
export function parseMinutesLines(minutes: string): MinutesLine[] {
  return minutes.split('\n').map((text, index, lines) => ({
    text,
    isHeading:
      !lines[index - 1] &&
      !!lines[index + 1] &&
      text !== '' &&
      text.length <= MAX_HEADING_LENGTH &&
      !LIST_MARKER_PATTERN.test(text) &&
      !SENTENCE_END_PATTERN.test(text),
  }))
}
