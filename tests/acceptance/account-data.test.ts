import { waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { getMe } from '@/api/generated'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { storedFiles } from '../../dev/stand-ins/file-storage'
import { launchApp, launchSignedIn, server, services } from './support/app'
import { pressButton, typeText, waitUntilShown } from './support/screen'
import { waitForSharedItem } from './support/share-sheet'

const DORMANCY_SECONDS = 181 * 24 * 60 * 60

/** Makes each download run until it is aborted. Returns the abort signals. */
function stallDownloads() {
  const signals: (AbortSignal | undefined)[] = []
  services.files = {
    ...services.files,
    downloadFile: (_source, _path, { signal, onProgress } = {}) =>
      new Promise((_resolve, reject) => {
        signals.push(signal)
        signal?.addEventListener('abort', () => reject(new Error('download was aborted')))
        onProgress?.(2048)
      }),
  }
  return signals
}

async function waitForSharedFile() {
  const item = await waitForSharedItem()
  if (item?.kind !== 'file') throw new Error(`shared item has kind=${item?.kind}, not file`)
  return item
}

describe('export', () => {
  it('hands the mail archive to the share sheet', async () => {
    const { homeAddress } = await launchSignedIn({ location: '/export' })
    await server.deliverMail({ to: homeAddress, subject: 'Budget' })

    await pressButton('Export Mail')

    const { name, bytes } = await waitForSharedFile()
    expect(name).toMatch(/^dialpost-mail-\d{4}-\d\d-\d\d\.zip$/)
    expect(Buffer.from(bytes).toString('latin1')).toMatch(/^PK[^]*inbox\.mbox/i)
  })

  it('offers a retry after a failed download', async () => {
    const downloadFile = jest
      .fn(services.files.downloadFile)
      .mockRejectedValueOnce(new Error('connection reset'))
    services.files = { ...services.files, downloadFile }
    await launchSignedIn({ location: '/export' })
    await pressButton('Export Notes')

    await pressButton('Try again')

    expect((await waitForSharedFile()).name).toContain('dialpost-notes')
  })

  it('stops the download when the user confirms Back', async () => {
    const signals = stallDownloads()
    await launchSignedIn()
    router.push('/export')
    await pressButton('Export Files')
    await waitUntilShown('Downloading, 2 KB so far')

    await pressButton('Back')
    await pressButton('Stop')

    await waitFor(() => expect(signals[0]?.aborted).toBe(true))
  })
})

describe('deletion', () => {
  it('refuses another number', async () => {
    await launchSignedIn({ location: '/delete-account' })

    await typeText('Your phone number', '137 0000 0000')
    await pressButton('Delete my account')

    await waitUntilShown('That isn’t this account’s number.')
  })

  it('deletes the account and its local files', async () => {
    const { client, phone } = await launchSignedIn({ location: '/delete-account' })
    await services.files.writeBytes('documents/user/recording', new Uint8Array(1))

    await typeText('Your phone number', phone.replace('+86', ' '))
    await pressButton('Delete my account')

    await waitUntilShown('Your account has been deleted')
    expect((await getMe({ client, throwOnError: false })).response.status).toBe(401)
    expect(storedFiles.has('documents/user/recording')).toBe(false)
  })
})

it('says that the mailbox is new when the previous account was detached', async () => {
  const { phone } = await server.createUser()
  await server.advanceClock(DORMANCY_SECONDS)
  useDeviceState.setState({ simPhone: phone })
  await launchApp()

  await pressButton('One-tap sign-in')

  await waitUntilShown('No mail yet')
  await waitUntilShown(/you have a new, empty mailbox/)
})
