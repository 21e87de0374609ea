import {
  appendText,
  convertTextToHtml,
  fromEditorHtml,
  normalizeLinkUrl,
  replaceSignature,
  toEditorHtml,
} from './body-html'

it('stores the lines of the editor without paragraph margins', () => {
  expect(fromEditorHtml('<html>\n<p>Hi</p>\n<br>\n<p><b>Bye</b></p>\n</html>')).toBe(
    '<div>Hi</div><br><div><b>Bye</b></div>',
  )
})

it('gives the editor back its paragraphs', () => {
  expect(toEditorHtml('<div>Hi</div><br>')).toBe('<html><p>Hi</p><br></html>')
})

it('keeps markup in plain text as text', () => {
  expect(convertTextToHtml('a <b> & c\n\nd')).toBe('<div>a &lt;b&gt; &amp; c</div><br><div>d</div>')
})

it('inserts text above the signature', () => {
  expect(appendText('<br><br><div>Lan</div>', 'Hello', 'Lan')).toBe(
    '<div>Hello</div><br><div>Lan</div>',
  )
})

it('swaps the signature of the previous sender', () => {
  expect(replaceSignature('<div>Hi</div><br><div>Lan</div>', 'Lan', 'Yu Lan')).toBe(
    '<div>Hi</div><br><div>Yu Lan</div>',
  )
})

it('leaves an edited signature alone', () => {
  expect(replaceSignature('<div>Love, Lan</div>', 'Lan', 'Yu Lan')).toBe('<div>Love, Lan</div>')
})

it.each([
  ['harbour.example/plan', 'https://harbour.example/plan'],
  ['http://harbour.example', 'http://harbour.example'],
  ['maya@harbour.example', 'mailto:maya@harbour.example'],
  ['javascript:void(0.0)', null],
  ['the plan', null],
])('reads the link %j as %j', (text, expected) => {
  expect(normalizeLinkUrl(text)).toBe(expected)
})
