import { sampleMail } from '@/features/mail/sample-mails'

import { createScreenshotBody } from './screenshot-body'
import { getPixelRatio } from './screenshot-model'

it('keeps markup in the subject as text', () => {
  const actual = createScreenshotBody({ ...sampleMail, subject: '<img src=x> & co' })

  expect(actual).toContain('&lt;img src=x&gt; &amp; co')
})

it('leaves Bcc out', () => {
  const bcc = [{ name: '', address: 'hidden@studio.example' }]

  expect(createScreenshotBody({ ...sampleMail, bcc })).not.toContain('hidden@')
})

it.each([
  [8440, 2],
  [31_960, 1],
  [31_961, null],
])('renders a page of %d points at a pixel ratio of %s', (height, expected) => {
  expect(getPixelRatio({ width: 348, height })).toBe(expected)
})
