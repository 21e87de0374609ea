import { compareFiles, findRefusalCode, toViewableFile } from './drive-model'
import { createSampleFile } from './sample-files'

it('keeps folders first in a descending order', () => {
  const files = [
    createSampleFile('small', { sizeBytes: 1 }),
    createSampleFile('folder', { isFolder: true }),
    createSampleFile('large', { sizeBytes: 2 }),
  ]

  files.sort((first, second) => compareFiles(first, second, { sort: 'size', order: 'desc' }))

  expect(files.map(({ name }) => name)).toEqual(['folder', 'large', 'small'])
})

it.each([
  ['image/heic', '/files/photo/thumbnail?size=large'],
  ['image/gif', undefined],
  ['video/mp4', undefined],
])('previews %s through %s', (mime, expected) => {
  const file = createSampleFile('photo', { mime, hasThumbnail: true })

  expect(toViewableFile(file).previewApiPath).toBe(expected)
})

it.each([
  ['move', { role: 'photos' }, 'systemFolder'],
  ['delete', { role: 'photos' }, undefined],
  ['delete', { canModify: false }, 'notFileOwner'],
] as const)('answers %s of a selection that includes %j with %s', (operation, fields, expected) => {
  const files = [createSampleFile('own'), createSampleFile('other', fields)]

  expect(findRefusalCode(operation, files)).toBe(expected)
})
