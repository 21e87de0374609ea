import { isEncryptedPdf } from './pdf-encryption'

const padding = ' '.repeat(10_000)
const body = `%PDF-1.7\n${padding}`

function checkPdf(content: string) {
  const bytes = new TextEncoder().encode(content)
  const files = {
    getSize: async () => bytes.length,
    readRange: async (_path: string, offset: number, length: number) =>
      bytes.slice(offset, offset + length),
  }
  return isEncryptedPdf(files, 'cache/statement.pdf')
}

it.each([
  ['the last trailer', `${body}trailer<</Encrypt 9 0 R>>\nstartxref\n20\n%%EOF`],
  ['a linearized file', `%PDF-1.7\ntrailer<</Encrypt 9 0 R>>${padding}startxref\n5000\n%%EOF`],
  [
    'a long cross-reference stream',
    `${body}7 0 obj<</Type/XRef/Encrypt 9 0 R>>stream${padding}startxref\n${body.length}\n%%EOF`,
  ],
])('detects encryption in %s', async (_description, content) => {
  expect(await checkPdf(content)).toBe(true)
})

it('accepts a PDF without encryption', async () => {
  expect(await checkPdf(`${body}trailer<</Root 1 0 R>>\nstartxref\n20\n%%EOF`)).toBe(false)
})
