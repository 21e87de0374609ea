import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { type ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/ui/icon-tile'
import { removeOverlay, resetOverlays, setOverlay } from '@/components/ui/overlay-store'
import { useServices } from '@/device/services'
import { createThemedStyles } from '@/theme/use-theme'

import { subscribeToLock } from './vault-session'

const OVERLAY_ID = 'vault-cover'

function Cover(): ReactElement {
  const styles = useStyles()
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]} testID={OVERLAY_ID}>
      <IconTile color="accentDrive" icon={LockKeyhole} size={72} />
    </View>
  )
}

/** Covers the vault while the app is inactive, and closes the menus that name its files when it locks. */
export function usePrivacyCover(isEnabled: boolean): void {
  const { appLifecycle } = useServices()
  useEffect(() => {
    if (!isEnabled) return undefined
    const unsubscribeFromLock = subscribeToLock(resetOverlays)
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) =>
      state === 'active' ? removeOverlay(OVERLAY_ID) : setOverlay(OVERLAY_ID, <Cover />),
    )
    return () => {
      unsubscribeFromLock()
      unsubscribeFromLifecycle()
      removeOverlay(OVERLAY_ID)
    }
  }, [appLifecycle, isEnabled])
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', backgroundColor: colors.chrome, justifyContent: 'center' },
}))
