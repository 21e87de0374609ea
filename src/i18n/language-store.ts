import AsyncStorage from '@react-native-async-storage/async-storage'
import { useLocales } from 'expo-localization'
import { useLayoutEffect } from 'react'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { i18n } from './i18n'

export type LanguagePreference = 'system' | 'en' | 'zh'

interface LanguageState {
  language: LanguagePreference
  setLanguage: (language: LanguagePreference) => void
}

export const useLanguageStore = create<LanguageState>()(
  persist((set) => ({ language: 'system', setLanguage: (language) => set({ language }) }), {
    name: 'preferences.language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

/** Keeps i18next on the stored language, or on the first supported system language. */
export function useLanguageSync(): void {
  const preference = useLanguageStore((state) => state.language)
  const systemLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'zh')
  const language = preference === 'system' ? (systemLanguage ?? 'en') : preference

  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
  }, [language])
}
