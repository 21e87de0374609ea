import { selectResources } from './photo-resource-types'

const still = { type: 1, name: 'IMG_1.HEIC' }

it('selects both halves of a Live Photo', () => {
  const resources = [still, { type: 9, name: 'IMG_1.MOV' }]

  expect(selectResources('IMG_1.HEIC', resources)).toEqual({
    selected: resources,
    isPartial: false,
  })
})

it('selects the original and the result of an edited photo, and marks it partial', () => {
  const resources = [
    still,
    { type: 7, name: 'Adjustments.plist' },
    { type: 5, name: 'FullSizeRender.jpg' },
  ]

  expect(selectResources('IMG_1.HEIC', resources)).toEqual({
    selected: [still, { type: 5, name: 'IMG_1 (edited).jpg' }],
    isPartial: true,
  })
})

it('marks an asset with an unknown resource type partial', () => {
  expect(selectResources('IMG_1.HEIC', [still, { type: 99, name: 'x' }]).isPartial).toBe(true)
})
