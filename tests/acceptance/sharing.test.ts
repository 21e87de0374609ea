import { readFileSync } from 'node:fs'

import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import type { HtmlViewProps } from '@/device/html-view'

import { services, setNetwork } from './support/app'
import { launchWithMails, pressMailRow } from './support/mail'
import { pressButton, waitUntilShown } from './support/screen'
import { waitForSharedItem } from './support/share-sheet'

const SCREEN_HEIGHT = 844
const JOINED_PNG = readFileSync('assets/splash-icon.png')

async function openShareSheet(mail: Parameters<typeof launchWithMails>[0] = {}) {
  await launchWithMails({ subject: 'Budget', ...mail })
  await pressMailRow('Budget')
  await pressButton('Share')
}

async function shareMailLink() {
  await openShareSheet()
  await pressButton(/Mail link/)
  await pressButton('Share link')
  const item = await waitForSharedItem()
  return item.kind === 'link' ? item.url : ''
}

/**
 * Jest has no web engine, so this answers as one would for a mail that is `pageHeight` points high.
 * It returns the offsets of the tiles that are joined. The browser test checks real pixels.
 */
function simulateWebEngine(pageHeight: number) {
  const joinedOffsets: number[] = []
  let shownOffset = 0
  services.captureView = async () => `tile-at-${shownOffset}`
  services.HtmlView = function SimulatedHtmlView({ html, onMessage }: HtmlViewProps) {
    const loadDocument = useEffectEvent(() => {
      const tileOffsets = [...html.matchAll(/tile-at-(\d+)/g)].map((match) => Number(match[1]))
      joinedOffsets.push(...tileOffsets)
      shownOffset = Number(/id="frame" style="top: -?(\d+)px/.exec(html)?.[1])
      const layout = { type: 'layout', height: pageHeight, isWide: false }
      onMessage(tileOffsets.length > 0 ? JOINED_PNG.toString('base64') : JSON.stringify(layout))
    })
    useEffect(() => loadDocument(), [html])
    return null
  }
  return joinedOffsets
}

it('check 6: Screenshot puts a PNG of the whole mail in the share sheet', async () => {
  const joinedOffsets = simulateWebEngine(10 * SCREEN_HEIGHT)
  await openShareSheet()

  await pressButton(/Screenshot/)

  expect(await waitForSharedItem()).toEqual({
    kind: 'file',
    name: 'Budget.png',
    mime: 'image/png',
    bytes: Uint8Array.from(JOINED_PNG),
  })
  expect(joinedOffsets).toEqual(
    Array.from({ length: 20 }, (_, index) => (index * SCREEN_HEIGHT) / 2),
  )
})

it('offers a link for a mail that is too long for one image', async () => {
  simulateWebEngine(50 * SCREEN_HEIGHT)
  await openShareSheet()
  await pressButton(/Screenshot/)

  await pressButton('Share a link instead')

  await waitUntilShown(/Anyone with the link can read this mail/)
})

it('shares a link that shows the mail', async () => {
  const url = await shareMailLink()

  expect(await (await fetch(url)).text()).toContain('<title>Budget</title>')
})

it('revokes a link from Shared links', async () => {
  const url = await shareMailLink()
  router.push('/links')

  await pressButton(/^Until /)
  await pressButton('Revoke link')
  await waitUntilShown('Revoke this link?')
  await pressButton('Revoke link')

  await waitUntilShown('No active links')
  expect((await fetch(url)).status).toBe(410)
})

it('creates the link on a retry after the network returns', async () => {
  await openShareSheet()
  await setNetwork('offline')
  await pressButton(/Mail link/)
  await screen.findByRole('button', { name: 'Try again' })
  await setNetwork('wifi')

  await pressButton('Try again')

  await waitUntilShown(() => screen.queryByRole('button', { name: 'Copy link' }))
})

it('shares the attachment that the user chooses', async () => {
  const attachments = [
    { filename: 'Plan.txt', content: 'plan' },
    { filename: '预算.txt', content: 'budget' },
  ]
  await openShareSheet({ attachments })

  await pressButton('2 files')
  await waitUntilShown('Choose a file to share')
  await pressButton(/预算/)

  expect(await waitForSharedItem()).toMatchObject({
    name: '预算.txt',
    bytes: new TextEncoder().encode('budget'),
  })
})
