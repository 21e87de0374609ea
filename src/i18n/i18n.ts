// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import * as en from './en'
import type { Resources } from './translation'
import * as zh from './zh'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: Resources
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, zh: { ...zh } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
})
