import { useInfiniteQuery } from '@tanstack/react-query'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listFilesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import { showActionSheet } from '@/components/ui/dialogs'
import { SplitView, useIsWide } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'
import { useServices } from '@/device/services'
import { getPickActions, type PickSource, usePickFiles } from '@/features/uploads/use-pick-files'
import { getListState, type ListState } from '@/lib/list-state'
import { useScreenBackHandler } from '@/lib/use-screen-back-handler'

import { removeImport, retryImport } from './import-store'
import { addPickedFiles } from './picked-files'
import { useBiometricOption } from './use-biometric-option'
import { useImportRows } from './use-import-rows'
import { confirmMove, showVaultError, useRequestedMove } from './vault-commands'
import { showEntryMenu, showSettingsMenu } from './vault-menus'
import { createEntryDecryptor, type ReadableEntry, type VaultEntry } from './vault-model'
import { lockVault, type VaultSession } from './vault-session'
import { VaultFilesView } from './VaultFilesView'
import { type OpenedFile, VaultViewerContainer } from './VaultViewerContainer'

interface VaultFilesContainerProps {
  session: VaultSession
  segmentedControl: ReactNode
  onChangePin: () => void
}

/** The query cache holds only encrypted metadata; the names go when this component unmounts. */
function useEntries({ vaultKey }: VaultSession): { entries: VaultEntry[]; listState: ListState } {
  const decryptEntry = useMemo(() => createEntryDecryptor(vaultKey), [vaultKey])
  const listing = useInfiniteQuery({
    ...listFilesInfiniteOptions({ query: { area: 'vault', sort: 'date', order: 'desc' } }),
    ...cursorPagination,
    select: joinPages,
    meta: { persist: false },
  })
  return { entries: (listing.data ?? []).map(decryptEntry), listState: getListState(listing) }
}

function useMoveConfirmation(): void {
  const file = useRequestedMove((state) => state.file)
  useEffect(() => {
    if (!file) return
    useRequestedMove.setState({ file: null })
    confirmMove(file).catch(showVaultError)
  }, [file])
}

export function VaultFilesContainer(props: VaultFilesContainerProps): ReactElement {
  const { t } = useTranslation('vault')
  const services = useServices()
  const pickFiles = usePickFiles()
  const biometrics = useBiometricOption()
  const isWide = useIsWide()
  const listing = useEntries(props.session)
  const imports = useImportRows(props.session)
  const [opened, setOpened] = useState<OpenedFile & { key: number }>()
  const isListed = listing.entries.some(({ file }) => file.id === opened?.entry.file.id)
  const closeFile = (): void => setOpened(undefined)
  useScreenBackHandler(isListed, closeFile)
  useMoveConfirmation()

  const openFile = (entry: ReadableEntry, isExport: boolean): void =>
    setOpened({ entry, isExport, key: (opened?.key ?? 0) + 1 })
  const addFrom = (source: PickSource): void =>
    void addPickedFiles(services, () => pickFiles(source)).catch(showVaultError)

  // The viewer is part of this screen and not a route, so that locking unmounts it.
  const viewer = opened && isListed && (
    <VaultViewerContainer
      entry={opened.entry}
      isExport={opened.isExport}
      key={opened.key}
      onClose={closeFile}
    />
  )
  if (viewer && !isWide) return viewer

  const list = (
    <VaultFilesView
      {...listing}
      imports={imports}
      onAdd={() => showActionSheet({ title: t('addFrom'), actions: getPickActions(addFrom) })}
      onCancelImport={(id) => void removeImport(services.files, id)}
      onLock={lockVault}
      onOpen={(entry) => openFile(entry, false)}
      onRetryImport={retryImport}
      onShowFileMenu={(entry) => showEntryMenu(services, entry, (chosen) => openFile(chosen, true))}
      onShowSettings={() => showSettingsMenu(services, biometrics, props.onChangePin)}
      segmentedControl={props.segmentedControl}
    />
  )
  const placeholder = <EmptyState icon={ShieldCheck} title={t('noFileOpen')} />
  return <SplitView detail={viewer} list={list} placeholder={placeholder} />
}
