import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { decode, encode } from 'fast-png'
import { useEffect } from 'react'

import type { HtmlViewProps } from '@/device/html-view'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { pressButton, services, setNetwork } from './support/app'
import { findMailRow, launchWithMails } from './support/mail'

const SCREEN_HEIGHT = 844

async function openShareSheet(mail: Parameters<typeof launchWithMails>[0] = {}) {
  await launchWithMails({ subject: 'Budget', ...mail })
  fireEvent.press(await findMailRow('Budget'))
  await pressButton('Share')
}

async function waitForSharedItem() {
  await waitFor(() => expect(useDeviceState.getState().sharedItems).toHaveLength(1))
  return useDeviceState.getState().sharedItems[0]
}

async function shareMailLink() {
  await openShareSheet()
  await pressButton(/Mail link/)
  await pressButton('Share link')
  const item = await waitForSharedItem()
  return item.kind === 'link' ? item.url : ''
}

/**
 * Jest has no web engine, so this answers as one would: a mail is `pageHeight` points high, and
 * joining gives a PNG with one row for each tile. The browser test checks real pixels.
 */
function simulateWebEngine(pageHeight: number) {
  services.captureView = async () => 'data:image/png;base64,TILE'
  services.HtmlView = function SimulatedHtmlView({ html, onMessage }: HtmlViewProps) {
    useEffect(() => {
      const height = html.split('base64,TILE').length - 1
      const png = height && encode({ width: 1, height, data: new Uint8Array(4 * height) })
      const layout = { type: 'layout', height: pageHeight, isWide: false }
      onMessage(png ? Buffer.from(png).toString('base64') : JSON.stringify(layout))
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A document posts once.
    }, [html])
    return null
  }
}

it('check 6: Screenshot puts a PNG of the whole mail in the share sheet', async () => {
  simulateWebEngine(10 * SCREEN_HEIGHT)
  await openShareSheet()

  await pressButton(/Screenshot/)

  const item = await waitForSharedItem()
  expect(item).toMatchObject({ kind: 'file', name: 'Budget.png', mime: 'image/png' })
  // A tile is half a screen high.
  expect('bytes' in item && decode(item.bytes).height).toBe(20)
})

it('offers a link for a mail that is too long for one image', async () => {
  simulateWebEngine(50 * SCREEN_HEIGHT)
  await openShareSheet()
  await pressButton(/Screenshot/)

  await pressButton('Share a link instead')

  expect(await screen.findByText(/Anyone with the link can read this mail/)).toBeOnTheScreen()
})

it('shares a link that shows the mail', async () => {
  const url = await shareMailLink()

  expect(await (await fetch(url)).text()).toContain('<title>Budget</title>')
})

it('revokes a link from Shared links', async () => {
  const url = await shareMailLink()
  router.push('/links')

  await pressButton(/Budget.*Until/)
  await pressButton('Revoke link')
  await screen.findByText('Revoke this link?')
  await pressButton('Revoke link')

  expect(await screen.findByText('No active links')).toBeOnTheScreen()
  expect((await fetch(url)).status).toBe(410)
})

it('creates the link on a retry after the network returns', async () => {
  await openShareSheet()
  await setNetwork('offline')
  await pressButton(/Mail link/)
  await screen.findByRole('button', { name: 'Try again' })
  await setNetwork('wifi')

  await pressButton('Try again')

  expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen()
})

it('shares the attachment that the user chooses', async () => {
  const attachments = [
    { filename: 'Plan.txt', content: 'plan' },
    { filename: '预算.txt', content: 'budget' },
  ]
  await openShareSheet({ attachments })

  await pressButton(/Attachments.*2 files/)
  await screen.findByText('Choose a file to share')
  await pressButton(/预算/)

  expect(await waitForSharedItem()).toMatchObject({
    name: '预算.txt',
    bytes: new TextEncoder().encode('budget'),
  })
})
