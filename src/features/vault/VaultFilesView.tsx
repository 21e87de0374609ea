import Ellipsis from 'lucide-react-native/icons/ellipsis'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import Plus from 'lucide-react-native/icons/plus'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FloatingButton } from '@/components/ui/floating-button'
import { IconButton } from '@/components/ui/icon-button'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

import type { ImportRow, VaultEntry } from './vault-model'
import { EntryRow, ImportProgressRow, type VaultRowHandlers } from './VaultRows'

export interface VaultFilesViewProps extends VaultRowHandlers {
  entries: VaultEntry[]
  imports: ImportRow[]
  listState: ListState
  segmentedControl: ReactNode
  onAdd: () => void
  onLock: () => void
  onShowSettings: () => void
}

function getId(item: ImportRow | VaultEntry): string {
  return item.kind === 'import' ? item.id : item.file.id
}

export function VaultFilesView(props: VaultFilesViewProps): ReactElement {
  const { t } = useTranslation(['vault', 'drive'])
  // An uploaded file is already listed while its import is being verified.
  const importIds = new Set(props.imports.map(getId))
  const items = [...props.imports, ...props.entries.filter(({ file }) => !importIds.has(file.id))]
  const addAction = { icon: Plus, label: t('add'), onPress: props.onAdd }
  return (
    <Screen
      actions={
        <>
          <IconButton icon={LockKeyhole} label={t('lock')} onPress={props.onLock} />
          <IconButton icon={Ellipsis} label={t('settings')} onPress={props.onShowSettings} />
        </>
      }
      floatingButton={items.length > 0 && <FloatingButton {...addAction} />}
      title={t('drive:title')}
      toolbar={props.segmentedControl}
    >
      <PagedList
        empty={
          <EmptyState
            action={addAction}
            color="accentDrive"
            icon={ShieldCheck}
            message={t('empty.message')}
            title={t('empty.title')}
          />
        }
        getItemType={({ kind }) => kind}
        getKey={getId}
        items={items}
        renderItem={(item) =>
          item.kind === 'import' ? (
            <ImportProgressRow {...props} row={item} />
          ) : (
            <EntryRow {...props} entry={item} />
          )
        }
        skeleton={{ leading: 'tile' }}
        state={props.listState}
      />
    </Screen>
  )
}
