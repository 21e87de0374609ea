import type { TransportSecurity } from '@/api/generated'

export type CredentialKind = 'password' | 'authorizationCode' | 'appPassword' | 'clientPassword'

/** A known provider. IMAP is always port 993 with TLS. `*` in a host stands for the domain. */
interface PresetDetails {
  /** The first one is used when the provider is chosen for an address at another domain. */
  domains: string[]
  imapHost: string
  smtpHost: string
  smtpSecurity?: TransportSecurity
  /** `oauth` marks a provider that accepts no password of any kind. */
  credential: CredentialKind | 'oauth'
  /** The IMAP login is the part of the address before the `@`. */
  usesLocalPartLogin?: boolean
}

type ProviderId = keyof typeof presetsById

export type ProviderPreset = PresetDetails & { id: ProviderId }

const byDomain = { imapHost: 'imap.*', smtpHost: 'smtp.*' }

const presetsById = {
  qq: {
    domains: ['qq.com', 'foxmail.com', 'vip.qq.com'],
    imapHost: 'imap.qq.com',
    smtpHost: 'smtp.qq.com',
    credential: 'authorizationCode',
  },
  netease: {
    domains: ['163.com', '126.com', 'yeah.net'],
    ...byDomain,
    credential: 'authorizationCode',
  },
  gmail: {
    domains: ['gmail.com', 'googlemail.com'],
    imapHost: 'imap.gmail.com',
    smtpHost: 'smtp.gmail.com',
    credential: 'appPassword',
  },
  icloud: {
    domains: ['icloud.com', 'me.com', 'mac.com'],
    imapHost: 'imap.mail.me.com',
    smtpHost: 'smtp.mail.me.com',
    smtpSecurity: 'starttls',
    credential: 'appPassword',
    usesLocalPartLogin: true,
  },
  outlook: {
    domains: ['outlook.com', 'hotmail.com', 'live.com', 'live.cn', 'msn.com', 'hotmail.co.uk'],
    imapHost: 'outlook.office365.com',
    smtpHost: 'smtp.office365.com',
    credential: 'oauth',
  },
  exmail: {
    domains: [],
    imapHost: 'imap.exmail.qq.com',
    smtpHost: 'smtp.exmail.qq.com',
    credential: 'clientPassword',
  },
  neteaseEnterprise: {
    domains: [],
    imapHost: 'imap.qiye.163.com',
    smtpHost: 'smtp.qiye.163.com',
    credential: 'password',
  },
  chinaMobile: { domains: ['139.com'], ...byDomain, credential: 'authorizationCode' },
  chinaTelecom: { domains: ['189.cn'], ...byDomain, credential: 'clientPassword' },
  sina: { domains: ['sina.com', 'sina.cn'], ...byDomain, credential: 'authorizationCode' },
  sohu: { domains: ['sohu.com'], ...byDomain, credential: 'clientPassword' },
  aliyun: { domains: ['aliyun.com'], ...byDomain, credential: 'clientPassword' },
  yahoo: {
    domains: ['yahoo.com', 'ymail.com'],
    imapHost: 'imap.mail.yahoo.com',
    smtpHost: 'smtp.mail.yahoo.com',
    credential: 'appPassword',
  },
  fastmail: { domains: ['fastmail.com'], ...byDomain, credential: 'appPassword' },
  zoho: {
    domains: ['zoho.com', 'zohomail.com'],
    imapHost: 'imap.zoho.com',
    smtpHost: 'smtp.zoho.com',
    credential: 'appPassword',
  },
} satisfies Record<string, PresetDetails>

export const providerPresets: ProviderPreset[] = Object.entries(presetsById).map(
  ([id, preset]) => ({ id: id as ProviderId, ...preset }),
)

export function findPresetByDomain(domain: string): ProviderPreset | undefined {
  return providerPresets.find(({ domains }) => domains.includes(domain))
}

export function findPresetByImapHost(host: string): ProviderPreset | undefined {
  return providerPresets.find(
    ({ domains, imapHost }) =>
      imapHost === host || domains.some((domain) => imapHost.replace('*', domain) === host),
  )
}

/** Without a preset, the hosts are the usual guess for a company's own servers. */
export function getHosts(
  preset: ProviderPreset | undefined,
  domain: string,
): Pick<ProviderPreset, 'imapHost' | 'smtpHost'> {
  const { imapHost, smtpHost } = preset ?? byDomain
  const hostDomain = !preset || preset.domains.includes(domain) ? domain : (preset.domains[0] ?? '')
  return {
    imapHost: imapHost.replace('*', hostDomain),
    smtpHost: smtpHost.replace('*', hostDomain),
  }
}
