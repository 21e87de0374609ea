import { splitByMatches, trimToFirstMatch } from './text-match'

it.each([
  ['case', 'Q1 Launch plan', 'launch', 'Q1 [Launch] plan'],
  ['accents', 'Café Zoë', 'cafe zoe', '[Café] [Zoë]'],
  ['width', 'Room Ｇ７', 'g7', 'Room [Ｇ７]'],
  ['Chinese', '周五团建地点', '团建', '周五[团建]地点'],
  ['punctuation', 'a (draft) b', '(draft.*', 'a ([draft]) b'],
  ['emoji', '🎉 ﬁnal day', 'day', '🎉 ﬁnal [day]'],
])('marks matches in text with %s', (_, text, query, expected) => {
  const actual = splitByMatches(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('')

  expect(actual).toBe(expected)
})

it.each([
  ['Signed copy attached. Thanks for the quick review.', '…the quick review.'],
  ['Hi both, I moved review day.', '…I moved review day.'],
  ['The review moved.', 'The review moved.'],
  ['Signed copy attached, with thanks.', 'Signed copy attached, with thanks.'],
])('trims "%s" to its first match', (text, expected) => {
  expect(trimToFirstMatch(text, 'review')).toBe(expected)
})
