import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'

import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { useSessionStore } from '@/session/session-store'

import { deferInvitation, useInvitationLinkStore } from './invitation-link-store'

/** Receives `dialpost://join/CODE`, signed in or not, and returns to the screen underneath. */
export function JoinRouteContainer({ code }: { code: string }): null {
  useFocusEffect(
    useCallback(() => {
      const isSignedIn = useSessionStore.getState().session !== null
      if (isSignedIn) {
        useInvitationLinkStore.setState({ code })
      } else {
        void deferInvitation(code)
        showToast({ message: i18n.t('groups:invitation.signInFirst') })
      }
      if (router.canGoBack()) router.back()
      else router.replace(isSignedIn ? '/' : '/sign-in')
    }, [code]),
  )
  return null
}
