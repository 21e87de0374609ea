import {
  type ConnectionValues,
  followAddress,
  followSecurity,
  getPreset,
  isValidPort,
  listAddressCompletions,
  parseAddress,
  suggestValues,
  toAccountConnection,
} from './connection-model'

// The provider names here are data: nothing in this file opens a connection.

function enterAddress(address: string, values: ConnectionValues = suggestValues('', undefined)) {
  return followAddress({ ...values, address }, values.address)
}

it.each([
  ' Jo@Corp.example ',
  'ｊｏ＠corp。example',
  'Jo Lee <jo@corp.example>',
  '\u202Djo@corp.example\u202C',
])('reads the address in %j', (text) => {
  expect(parseAddress(text)).toBe('jo@corp.example')
})

it.each(['jo', 'jo@corp', 'jo@corp.', 'a@b@corp.example'])('finds no address in %j', (text) => {
  expect(parseAddress(text)).toBeUndefined()
})

it.each([
  ['jo@foxmail.com', 'qq', 'imap.qq.com'],
  ['jo@126.com', 'netease', 'imap.126.com'],
  ['jo@hotmail.com', 'outlook', 'outlook.office365.com'],
  ['jo@corp.example', undefined, 'imap.corp.example'],
])('suggests the provider of %s', (address, expectedId, expectedHost) => {
  const { host } = enterAddress(address).imap

  expect([getPreset(host)?.id, host]).toEqual([expectedId, expectedHost])
})

it('completes a partly typed domain', () => {
  expect(listAddressCompletions('Jo@12')).toEqual(['jo@126.com'])
})

it('keeps an edited server when the address changes', () => {
  const values = enterAddress('jo@corp.example')
  const edited = { ...values, imap: { ...values.imap, host: 'mail.corp.example' } }

  const actual = enterAddress('jo@other.example', edited)

  expect([actual.imap.host, actual.smtp.host]).toEqual(['mail.corp.example', 'smtp.other.example'])
})

it('logs in to iCloud with the local part for IMAP and the address for SMTP', () => {
  expect(toAccountConnection(enterAddress('jo@icloud.com')).servers).toEqual({
    imap: { host: 'imap.mail.me.com', port: 993, security: 'tls', username: 'jo' },
    smtp: { host: 'smtp.mail.me.com', port: 587, security: 'starttls', username: 'jo@icloud.com' },
  })
})

it.each([
  ['jo@gmail.com', 'abcdefgh'],
  ['jo@corp.example', 'abcd efgh '],
])('removes spaces only from a generated password: %s', (address, expected) => {
  const values = { ...enterAddress(address), password: 'abcd efgh ' }

  expect(toAccountConnection(values).password).toBe(expected)
})

it('uses STARTTLS for a host pasted with port 587', () => {
  const values = enterAddress('jo@corp.example')
  const pasted = { ...values, smtp: { ...values.smtp, host: ' Mail.Corp.example:587 ' } }

  expect(toAccountConnection(pasted).servers.smtp.security).toBe('starttls')
})

it.each([
  ['993', '143'],
  ['1993', '1993'],
])('changes IMAP port %s to %s for STARTTLS', (port, expected) => {
  expect(followSecurity('imap', port, 'starttls')).toBe(expected)
})

it.each([
  [' ９９３', true],
  ['0', false],
  ['65536', false],
  ['imap', false],
])('validates port %j', (port, expected) => {
  expect(isValidPort(port)).toBe(expected)
})
