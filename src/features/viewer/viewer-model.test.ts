import { decodeTextLines, getViewerKind, toSafeFileName } from './viewer-model'

describe('getViewerKind', () => {
  it.each([
    ['scan.PDF', 'application/octet-stream', 10, 'pdf'],
    ['photo', 'IMAGE/JPEG', 10, 'image'],
    ['drawing.svg', 'image/svg+xml', 10, 'other'],
    ['page.html', 'text/html', 10, 'text'],
    ['server.log', 'text/plain', 3_000_000, 'other'],
  ])('shows %s of type %s and %d bytes as %s', (name, mime, sizeBytes, expected) => {
    expect(getViewerKind({ name, mime, sizeBytes })).toBe(expected)
  })
})

describe('toSafeFileName', () => {
  it.each([
    ['预算表 🎉.xlsx', '预算表 🎉.xlsx'],
    ['../../secrets.txt', '__.._secrets.txt'],
    ['..', '_'],
    ['', '_'],
    ['a\\b\n.txt', 'a_b_.txt'],
    [`${'长'.repeat(250)}.pdf`, `${'长'.repeat(65)}.pdf`],
  ])('turns %j into one path segment', (name, expected) => {
    expect(toSafeFileName(name)).toBe(expected)
  })
})

describe('decodeTextLines', () => {
  it('reads UTF-8 with a byte order mark and Windows line breaks', () => {
    expect(decodeTextLines(Buffer.from('\ufeff你好\r\n\r\nworld'))).toEqual(['你好', '', 'world'])
  })

  it('reads UTF-16 with a byte order mark', () => {
    expect(decodeTextLines(Buffer.from('\ufeff你好 🎉', 'utf16le'))).toEqual(['你好 🎉'])
  })

  it('refuses GBK instead of showing wrong characters', () => {
    expect(() => decodeTextLines(Uint8Array.of(0xc4, 0xe3, 0xba, 0xc3))).toThrow()
  })

  it('splits a very long line', () => {
    const lines = decodeTextLines(Buffer.from('x'.repeat(4500)))

    expect(lines.map(({ length }) => length)).toEqual([2000, 2000, 500])
  })
})
