import { parseMinutesLines } from './minutes-lines'

function listHeadings(minutes: string) {
  return parseMinutesLines(minutes)
    .filter(({ isHeading }) => isHeading)
    .map(({ text }) => text)
}

it('finds the heading of each paragraph', () => {
  const minutes = 'Summary\nWe open in March\n\n待办事项：\n林伟：周五发价目表'

  expect(listHeadings(minutes)).toEqual(['Summary', '待办事项：'])
})

it.each([
  ['a sentence', 'We open in March.\nThe kitchen is late.'],
  ['a list item', '- Buy tables\n- Buy lights'],
  ['a paragraph of one line', 'Nothing was decided'],
])('does not treat %s as a heading', (_description, minutes) => {
  expect(listHeadings(minutes)).toEqual([])
})
