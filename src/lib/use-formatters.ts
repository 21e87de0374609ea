import { useTranslation } from 'react-i18next'

import { createFormatters, type Formatters } from './formatters'

const englishFormatters = createFormatters('en')
const chineseFormatters = createFormatters('zh')

export function useFormatters(): Formatters {
  const { i18n } = useTranslation()
  return i18n.language === 'zh' ? chineseFormatters : englishFormatters
}
