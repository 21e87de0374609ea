import { useQuery } from '@tanstack/react-query'
import { router, useIsFocused } from 'expo-router'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getVaultStatusOptions } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/device/services'

import { NewPinContainer } from './NewPinContainer'
import { UnlockContainer } from './UnlockContainer'
import { usePrivacyCover } from './use-privacy-cover'
import { changePin, setUpVault, unlockWithPin } from './vault-access'
import { recordActivity, useVaultSession, type VaultSession } from './vault-session'
import { VaultFilesContainer } from './VaultFilesContainer'
import { VaultNoticeView } from './VaultNoticeView'

interface SegmentProps {
  segmentedControl: ReactNode
}

function SetUpContainer({ segmentedControl }: SegmentProps): ReactElement {
  const services = useServices()
  const [isStarted, setIsStarted] = useState(false)
  return isStarted ? (
    <NewPinContainer
      onCancel={() => setIsStarted(false)}
      savePin={(pin) => setUpVault(services, pin)}
      segmentedControl={segmentedControl}
    />
  ) : (
    <VaultNoticeView
      notice={{ kind: 'introduction', onStart: () => setIsStarted(true) }}
      segmentedControl={segmentedControl}
    />
  )
}

function LockedContainer({ segmentedControl }: SegmentProps): ReactElement {
  const status = useQuery({ ...getVaultStatusOptions(), staleTime: 0 })
  const vault = status.data?.vault
  if (status.isPaused) {
    return (
      <VaultNoticeView
        notice={{ kind: 'offline', onShowFiles: () => router.setParams({ segment: 'files' }) }}
        segmentedControl={segmentedControl}
      />
    )
  }
  if (vault) {
    const lockedUntilMs =
      vault.retryAfterSeconds && status.dataUpdatedAt + vault.retryAfterSeconds * 1000
    return <UnlockContainer lockedUntilMs={lockedUntilMs} segmentedControl={segmentedControl} />
  }
  if (status.data) return <SetUpContainer segmentedControl={segmentedControl} />
  const onRetry = (): void => void status.refetch()
  return (
    <VaultNoticeView
      notice={status.isError ? { kind: 'error', onRetry } : { kind: 'loading' }}
      segmentedControl={segmentedControl}
    />
  )
}

/** Observes a touch without taking it from the control under it. */
function observeTouch(): boolean {
  recordActivity()
  return false
}

function UnlockedContainer(props: SegmentProps & { session: VaultSession }): ReactElement {
  const { t } = useTranslation('vault')
  const services = useServices()
  const isFocused = useIsFocused()
  const [isChangingPin, setIsChangingPin] = useState(false)
  usePrivacyCover(isFocused)
  useEffect(recordActivity, [isFocused])

  async function savePin(pin: string): Promise<void> {
    await changePin(services, pin)
    setIsChangingPin(false)
    showToast({ message: t('pin.changed') })
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
      {isChangingPin ? (
        <NewPinContainer
          checkCurrentPin={(pin) => unlockWithPin(services, pin)}
          onCancel={() => setIsChangingPin(false)}
          savePin={savePin}
          segmentedControl={props.segmentedControl}
        />
      ) : (
        <VaultFilesContainer {...props} onChangePin={() => setIsChangingPin(true)} />
      )}
    </View>
  )
}

/** The Vault segment of the Drive tab. */
export function VaultContainer(props: SegmentProps): ReactElement {
  const { display } = useServices()
  const isFocused = useIsFocused()
  const session = useVaultSession((state) => state.session)
  // It outlasts the lock, since the system may take its picture before the PIN screen is drawn.
  useEffect(() => (isFocused ? display.hideFromAppSwitcher() : undefined), [display, isFocused])
  return session ? (
    <UnlockedContainer {...props} session={session} />
  ) : (
    <LockedContainer {...props} />
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
