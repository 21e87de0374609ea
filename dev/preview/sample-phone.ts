import { createSampleContact } from '@/features/backup/sample-contacts'

import { useAddressBookState } from '../stand-ins/address-book'
import { shareFromChat } from '../stand-ins/incoming-shares'
import { putPhoto } from '../stand-ins/photo-library'

const PHOTO_COUNT = 24
const DAY_MS = 24 * 60 * 60_000
const ALBUMS = ['Camera', 'Camera', 'Hangzhou', '家人']

let nextPhotoNumber = 3000

/** Draws the same landscape for the same `seed`, so that a page load backs up nothing twice. */
function drawLandscape(seed: number): { bytes: Uint8Array; uri: string } {
  const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 720 })
  const context = canvas.getContext('2d')
  if (!context) throw new Error('the browser has no 2D canvas')
  const hue = (seed * 47) % 360
  context.fillStyle = `hsl(${hue} 70% 84%)`
  context.fillRect(0, 0, 960, 720)
  context.fillStyle = '#fffbe8'
  context.arc(240 + ((seed * 131) % 480), 190, 60, 0, 2 * Math.PI)
  context.fill()
  for (const layer of [0, 1, 2]) {
    context.beginPath()
    context.moveTo(0, 720)
    for (let x = 0; x <= 960; x += 8) {
      context.lineTo(
        x,
        370 + layer * 110 + 55 * Math.sin(x / (110 + layer * 40) + seed + layer * 2),
      )
    }
    context.lineTo(960, 720)
    context.fillStyle = `hsl(${hue + 20} 32% ${62 - layer * 16}%)`
    context.fill()
  }
  const uri = canvas.toDataURL('image/jpeg', 0.95)
  const binary = atob(uri.slice(uri.indexOf(',') + 1))
  return { bytes: Uint8Array.from(binary, (character) => character.charCodeAt(0)), uri }
}

export function takeSamplePhoto(ageDays = 0): void {
  nextPhotoNumber += 1
  const name = `IMG_${nextPhotoNumber}.jpg`
  const { bytes, uri } = drawLandscape(nextPhotoNumber)
  putPhoto(name, {
    resources: { [name]: bytes },
    thumbnailUri: uri,
    album: ALBUMS[nextPhotoNumber % ALBUMS.length],
    capturedAtMs: Date.now() - ageDays * DAY_MS,
    isSelected: ageDays < 4,
  })
}

export function shareSampleFile(): void {
  const content = drawLandscape(Date.now() % 10_000).bytes
  shareFromChat([{ name: '来自林伟的照片.jpg', mime: 'image/jpeg', content }])
}

/** Gives the simulated phone photos and contacts. */
export function fillSamplePhone(): void {
  for (let index = 0; index < PHOTO_COUNT; index += 1) takeSamplePhoto(Math.floor(index / 4) ** 2)
  useAddressBookState.setState({
    contacts: [
      createSampleContact('林', '伟', ['139 0013 9000', '0571 8888 0000']),
      createSampleContact('陈', '静', ['137 0013 7000']),
      createSampleContact('Example', 'Alex', ['136 0013 6000']),
    ],
  })
}
