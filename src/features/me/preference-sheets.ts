import { showActionSheet } from '@/components/ui/dialogs'
import { i18n } from '@/i18n/i18n'
import { useLanguageStore } from '@/i18n/language-store'
import { useAppearanceStore } from '@/theme/appearance-store'

export function showLanguageSheet(): void {
  const { language, setLanguage } = useLanguageStore.getState()
  showActionSheet({
    title: i18n.t('me:language.title'),
    actions: (['system', 'en', 'zh'] as const).map((option) => ({
      label: i18n.t(`me:language.${option}`),
      isSelected: option === language,
      onPress: () => setLanguage(option),
    })),
  })
}

export function showAppearanceSheet(): void {
  const { appearance, setAppearance } = useAppearanceStore.getState()
  showActionSheet({
    title: i18n.t('me:appearance.title'),
    actions: (['system', 'light', 'dark'] as const).map((option) => ({
      label: i18n.t(`me:appearance.${option}`),
      isSelected: option === appearance,
      onPress: () => setAppearance(option),
    })),
  })
}
