import { useTranslation } from 'react-i18next'

import { createFormatters, type Formatters } from './formatters'

const englishFormatters = createFormatters('en')
const chineseFormatters = createFormatters('zh')

export function getFormatters(language: string): Formatters {
  return language === 'zh' ? chineseFormatters : englishFormatters
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language)
}
