export interface TextSegment {
  text: string
  isMatch: boolean
}

/** Removes differences of case, width and accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
}

export function containsAllWords(text: string, query: string): boolean {
  const foldedText = foldText(text)
  const words = foldText(query).split(/\s+/)
  return words.every((word) => foldedText.includes(word))
}

/** Splits `text` into runs that do and do not match a word of `query`, compared after folding. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const terms = foldText(query).match(/[\p{L}\p{N}]+/gu) ?? []
  const characters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? []
  const foldedCharacters = characters.map(foldText)
  const foldedText = foldedCharacters.join('')
  // Folding can change a character's length, so each folded code unit records its source index.
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  )

  const matchedIndexes = new Set<number>()
  for (const term of terms) {
    for (const { index } of foldedText.matchAll(new RegExp(term, 'g'))) {
      sourceIndexes
        .slice(index, index + term.length)
        .forEach((source) => matchedIndexes.add(source))
    }
  }

  const segments: TextSegment[] = []
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index)
    const lastSegment = segments.at(-1)
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character
    else segments.push({ text: character, isMatch })
  })
  return segments
}

const LEADING_CHARACTER_COUNT = 12

/** Shortens the text before the first match of `query`, so that the match fits in one line. */
export function trimToFirstMatch(text: string, query: string): string {
  const [first, second] = splitByMatches(text, query)
  if (!first || first.isMatch || !second) return text
  const characters = Array.from(first.text)
  if (characters.length <= LEADING_CHARACTER_COUNT) return text
  const leadingText = characters
    .slice(-LEADING_CHARACTER_COUNT)
    .join('')
    .replace(/^[a-z\d\p{P}]* /iu, '')
  return `…${leadingText}${text.slice(first.text.length)}`
}
