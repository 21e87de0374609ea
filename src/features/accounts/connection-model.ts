import type {
  AccountConnection,
  ConnectionSide,
  MailServer,
  MailServers,
  TransportSecurity,
} from '@/api/generated'
import { getDomain, isValidAddress } from '@/lib/mail-address'

import {
  findPresetByDomain,
  findPresetByImapHost,
  getHosts,
  type ProviderPreset,
} from './provider-presets'

interface ServerValues {
  host: string
  port: string
  security: TransportSecurity
}

/** The fields of the connection form. */
export interface ConnectionValues extends Record<ConnectionSide, ServerValues> {
  address: string
  username: string
  password: string
}

const defaultPorts: Record<ConnectionSide, Record<TransportSecurity, string>> = {
  imap: { tls: '993', starttls: '143' },
  smtp: { tls: '465', starttls: '587' },
}

/** Folds an address, host or port to lower case and half width, without what pasting adds. */
function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replaceAll('。', '.')
    .toLowerCase()
}

/** Returns the normalised address, or undefined while `text` is not a whole one. */
export function parseAddress(text: string): string | undefined {
  const name = normalizeName(text)
  const address = /<(.*)>$/.exec(name)?.[1] ?? name.replace(/^mailto:/, '')
  return isValidAddress(address) ? address : undefined
}

const commonDomains = ['qq.com', '163.com', '126.com', '139.com', 'gmail.com', 'icloud.com']

/** Returns the addresses at common providers that start with `text`, once it has a local part. */
export function listAddressCompletions(text: string): string[] {
  const [localPart, typedDomain = ''] = normalizeName(text).split('@')
  if (!localPart) return []
  return commonDomains
    .filter((domain) => domain.startsWith(typedDomain))
    .map((domain) => `${localPart}@${domain}`)
}

export function isValidPort(text: string): boolean {
  const port = normalizeName(text)
  return /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= 65535
}

/** Returns the provider of the entered IMAP host. That host follows the address until it is edited. */
export function getPreset(imapHost: string): ProviderPreset | undefined {
  return findPresetByImapHost(normalizeName(imapHost))
}

/** Returns the values that `preset` suggests for `addressText`, with an empty password. */
export function suggestValues(
  addressText: string,
  preset: ProviderPreset | undefined,
): ConnectionValues {
  const address = parseAddress(addressText)
  const hosts = address ? getHosts(preset, getDomain(address)) : { imapHost: '', smtpHost: '' }
  const smtpSecurity = preset?.smtpSecurity ?? 'tls'
  return {
    address: addressText,
    username: (preset?.usesLocalPartLogin ? address?.split('@')[0] : address) ?? '',
    password: '',
    imap: { host: hosts.imapHost, port: defaultPorts.imap.tls, security: 'tls' },
    smtp: { host: hosts.smtpHost, port: defaultPorts.smtp[smtpSecurity], security: smtpSecurity },
  }
}

function suggestForAddress(addressText: string): ConnectionValues {
  return suggestValues(addressText, findPresetByDomain(getDomain(parseAddress(addressText) ?? '')))
}

/** Returns the login and servers for a new address. Whatever the user has changed is kept. */
export function followAddress(values: ConnectionValues, previousAddress: string): ConnectionValues {
  const previous = suggestForAddress(previousAddress)
  const next = suggestForAddress(values.address)
  const followServer = (side: ConnectionSide): ServerValues =>
    JSON.stringify(values[side]) === JSON.stringify(previous[side]) ? next[side] : values[side]
  return {
    ...values,
    username: values.username === previous.username ? next.username : values.username,
    imap: followServer('imap'),
    smtp: followServer('smtp'),
  }
}

/** Returns the port after a change to `security`. A port that is not a standard one is kept. */
export function followSecurity(
  side: ConnectionSide,
  port: string,
  security: TransportSecurity,
): string {
  return Object.values(defaultPorts[side]).includes(port) ? defaultPorts[side][security] : port
}

export function toConnectionValues(address: string, servers: MailServers): ConnectionValues {
  const toServerValues = ({ host, port, security }: MailServer): ServerValues => ({
    host,
    port: String(port),
    security,
  })
  return {
    address,
    username: servers.imap.username,
    password: '',
    imap: toServerValues(servers.imap),
    smtp: toServerValues(servers.smtp),
  }
}

/** The server reads the host. A standard port pasted with it also decides the kind of TLS. */
function toMailServer(side: ConnectionSide, values: ServerValues, username: string): MailServer {
  const pastedPort = /:(\d+)\/?$/.exec(normalizeName(values.host))?.[1]
  const impliedSecurity = (['tls', 'starttls'] as const).find(
    (security) => defaultPorts[side][security] === pastedPort,
  )
  return {
    host: values.host,
    port: Number(normalizeName(values.port)),
    security: impliedSecurity ?? values.security,
    username,
  }
}

export function toAccountConnection(values: ConnectionValues): AccountConnection {
  const preset = getPreset(values.imap.host)
  const address = parseAddress(values.address) ?? values.address
  // Providers show their generated codes in groups, and the spaces are not part of them.
  const isGenerated =
    preset?.credential === 'appPassword' || preset?.credential === 'authorizationCode'
  return {
    password: isGenerated ? values.password.replace(/\s/g, '') : values.password,
    servers: {
      imap: toMailServer('imap', values.imap, values.username),
      smtp: toMailServer(
        'smtp',
        values.smtp,
        preset?.usesLocalPartLogin ? address : values.username,
      ),
    },
  }
}
