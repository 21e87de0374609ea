import * as en from './en'
import * as zh from './zh'

/** Maps each dotted key, except the English-only `_one` forms, to its string. */
function flattenStrings(strings: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as const]
      : Object.entries(flattenStrings(value, `${prefix}${key}.`)),
  )
  return Object.fromEntries(entries.filter(([key]) => !key.endsWith('_one')))
}

function listPlaceholders(strings: Record<string, string>) {
  return Object.entries(strings)
    .flatMap(([key, text]) => [...new Set(text.match(/{{\w+/g))].map((name) => `${key} ${name}`))
    .sort()
}

const english = flattenStrings(en)
const chinese = flattenStrings(zh)

it('defines the same keys in English and Chinese', () => {
  expect(Object.keys(chinese).sort()).toEqual(Object.keys(english).sort())
})

it('uses the same placeholders in English and Chinese', () => {
  expect(listPlaceholders(chinese)).toEqual(listPlaceholders(english))
})

it('has no empty string', () => {
  const entries = [...Object.entries(english), ...Object.entries(chinese)]

  expect(entries.filter(([, text]) => text.trim() === '')).toEqual([])
})
