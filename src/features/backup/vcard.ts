import type { Contact, LabeledValue } from '@/device/address-book'

/** RFC 6350, 3.2. */
const MAX_LINE_BYTES = 75
/** vCard 3.0 has no date without a year. Apple's Contacts writes this year for one. */
const OMITTED_YEAR = 1604
const HAN_PATTERN = /\p{Script=Han}/u
const LINE_PATTERN = /^(?:([\w-]+)\.)?([\w-]+)[^:]*:(.*)$/s

interface Property {
  group?: string
  name: string
  values: string[]
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n')
}

function foldLine(line: string): string {
  let foldedLine = ''
  let byteCount = 0
  for (const character of line) {
    const codePoint = character.codePointAt(0) ?? 0
    const characterBytes = 1 + [0x7f, 0x7ff, 0xffff].filter((limit) => codePoint > limit).length
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n '
      byteCount = 1
    }
    foldedLine += character
    byteCount += characterBytes
  }
  return foldedLine
}

function formatLine(name: string, ...values: string[]): string {
  return foldLine(`${name}:${values.map(escapeText).join(';')}`)
}

export function getFullName(contact: Contact): string {
  const { prefix, givenName, middleName, familyName, suffix, company } = contact
  const name = HAN_PATTERN.test(familyName + givenName)
    ? familyName + middleName + givenName
    : [prefix, givenName, middleName, familyName, suffix].filter(Boolean).join(' ')
  return name || company
}

function formatBirthday({ year, month, day }: NonNullable<Contact['birthday']>): string {
  const date = [String(year ?? OMITTED_YEAR).padStart(4, '0'), month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-')
  return year ? `BDAY:${date}` : `BDAY;X-APPLE-OMIT-YEAR=${OMITTED_YEAR}:${date}`
}

/** A label can be any text, so it is written as X-ABLabel, which Apple and Google both read. */
function formatLabeledLines({ phones, emails, urls, addresses }: Contact): string[] {
  const items = [
    ...phones.map(({ label, value }) => ({ name: 'TEL', label, values: [value] })),
    ...emails.map(({ label, value }) => ({ name: 'EMAIL', label, values: [value] })),
    ...urls.map(({ label, value }) => ({ name: 'URL', label, values: [value] })),
    ...addresses.map(({ label, street, city, region, postcode, country }) => ({
      name: 'ADR',
      label,
      values: ['', '', street, city, region, postcode, country],
    })),
  ]
  return items.flatMap(({ name, label, values }, index) => [
    formatLine(`item${index + 1}.${name}`, ...values),
    ...(label ? [formatLine(`item${index + 1}.X-ABLabel`, label)] : []),
  ])
}

function formatCard(contact: Contact, revisionTime?: string): string {
  const { familyName, givenName, middleName, prefix, suffix, company, department } = contact
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    formatLine('N', familyName, givenName, middleName, prefix, suffix),
    formatLine('FN', getFullName(contact)),
    (company || department) && formatLine('ORG', company, department),
    contact.jobTitle && formatLine('TITLE', contact.jobTitle),
    contact.birthday && formatBirthday(contact.birthday),
    ...formatLabeledLines(contact),
    revisionTime && `REV:${revisionTime}`,
    'END:VCARD\r\n',
  ]
  return lines.filter(Boolean).join('\r\n')
}

/** Writes vCard 3.0. The text does not depend on the order of `contacts`. */
export function formatVCards(contacts: Contact[], revisionTime?: string): string {
  return contacts
    .map((contact) => formatCard(contact, revisionTime))
    .sort()
    .join('')
}

function parseValues(text: string): string[] {
  const values = ['']
  for (const [token] of text.matchAll(/\\.|;|[^\\;]+/g)) {
    if (token === ';') values.push('')
    else values[values.length - 1] += token.replace(/^\\n$/i, '\n').replace(/^\\/, '')
  }
  return values
}

function parseProperty(line: string): Property {
  const [, group, name = '', value = ''] = LINE_PATTERN.exec(line) ?? []
  return { group, name: name.toUpperCase(), values: parseValues(value) }
}

function parseBirthday(text: string | undefined): Contact['birthday'] {
  const [year, month, day] = text?.split('-').map(Number) ?? []
  if (!month || !day) return undefined
  return year === OMITTED_YEAR ? { month, day } : { year, month, day }
}

function parseCard(card: string): Contact {
  const properties = card.split(/\r?\n/).map(parseProperty)
  const getValues = (name: string, group?: string): string[] =>
    properties.find((property) => property.name === name && property.group === group)?.values ?? []
  const listLabeled = (name: string): { label: string; values: string[] }[] =>
    properties
      .filter((property) => property.name === name)
      .map(({ group, values }) => ({ label: getValues('X-ABLABEL', group)[0] ?? '', values }))
  const listLabeledValues = (name: string): LabeledValue[] =>
    listLabeled(name).map(({ label, values }) => ({ label, value: values[0] ?? '' }))

  const [familyName = '', givenName = '', middleName = '', prefix = '', suffix = ''] =
    getValues('N')
  const [company = '', department = ''] = getValues('ORG')
  return {
    familyName,
    givenName,
    middleName,
    prefix,
    suffix,
    company,
    department,
    jobTitle: getValues('TITLE')[0] ?? '',
    birthday: parseBirthday(getValues('BDAY')[0]),
    phones: listLabeledValues('TEL'),
    emails: listLabeledValues('EMAIL'),
    urls: listLabeledValues('URL'),
    addresses: listLabeled('ADR').map(({ label, values }) => {
      const [street = '', city = '', region = '', postcode = '', country = ''] = values.slice(2)
      return { label, street, city, region, postcode, country }
    }),
  }
}

/** Reads what `formatVCards` wrote. */
export function parseVCards(text: string): Contact[] {
  const unfoldedText = `\n${text}`.replace(/\r?\n[ \t]/g, '')
  return unfoldedText.split('\nBEGIN:VCARD').slice(1).map(parseCard)
}
