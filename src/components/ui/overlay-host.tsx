import { Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useOverlayStore } from './overlay-store'
import { Toast } from './toast'
import { useToastStore } from './toast-store'

/** Renders the open sheets, dialogs and toast above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useOverlayStore((state) => state.overlays)
  const toast = useToastStore((state) => state.toast)
  return (
    <>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
      {/* At the bottom, the toast would cover a sheet's rows. */}
      {toast && <Toast placement={overlays.size > 0 ? 'top' : 'bottom'} toast={toast} />}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
