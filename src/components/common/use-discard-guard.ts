import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DialogOptions } from '@/components/ui/dialog'
import { confirmAction } from '@/components/ui/dialogs'

interface DiscardGuard {
  setIsDirty: (isDirty: boolean) => void
  /** Runs `navigate` without the question, once the input is saved or no longer needed. */
  leave: (navigate: () => void) => void
}

/** Asks before a button, a swipe or Android's back key closes a screen with unsaved input. */
export function useDiscardGuard(customQuestion?: DialogOptions): DiscardGuard {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isDirty, setIsDirty] = useState(false)
  const isLeaving = useRef(false)

  async function confirmLeaving(): Promise<boolean> {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
      isDestructive: true,
      ...customQuestion,
    }
    return isLeaving.current || confirmAction(question)
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action))
  })

  return {
    setIsDirty,
    leave: (navigate) => {
      isLeaving.current = true
      navigate()
    },
  }
}
