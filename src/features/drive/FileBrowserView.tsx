import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FolderInput from 'lucide-react-native/icons/folder-input'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import FolderX from 'lucide-react-native/icons/folder-x'
import Search from 'lucide-react-native/icons/search'
import Trash from 'lucide-react-native/icons/trash'
import Upload from 'lucide-react-native/icons/upload'
import Users from 'lucide-react-native/icons/users'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FloatingButton } from '@/components/ui/floating-button'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { SelectionBar } from '@/components/ui/selection-bar'
import { EmptyState, NoResultsState } from '@/components/ui/states'

import { MAX_NAME_LENGTH } from './drive-model'
import { FileList, type FileListProps } from './FileList'

export interface BrowsedGroup {
  id: string
  name: string
  subtitle: string
  onShowMembers: () => void
}

export interface FileBrowserViewProps extends FileListProps {
  group?: BrowsedGroup
  /** Set when the browser is a pushed screen instead of the Drive tab. */
  onBack?: () => void
  segmentedControl?: ReactNode
  uploadStatus?: ReactNode
  /** Null while the search field is closed. */
  searchText: string | null
  isOffline: boolean
  isFolderMissing: boolean
  /** `files` is only the start of the listing, and `onSelectAll` selects only that part. */
  hasNextPage?: boolean
  onSearchTextChange: (text: string | null) => void
  onUpload: () => void
  onCreateFolder: () => void
  onShowMenu: () => void
  onSelectAll: () => void
  onEndSelection: () => void
  onMoveSelection: () => void
  onDeleteSelection: () => void
}

type ScreenChrome = Omit<ComponentProps<typeof Screen>, 'children'>

function EmptyFolder(props: FileBrowserViewProps): ReactElement {
  const { t } = useTranslation('drive')
  const uploadAction = { icon: Upload, label: t('empty.folderAction'), onPress: props.onUpload }
  if (props.query) return <NoResultsState query={props.query} />
  if (props.isFolderMissing) {
    const action = { label: t('empty.missingAction'), onPress: () => props.onOpenBreadcrumb(0) }
    return <EmptyState action={action} icon={FolderX} title={t('empty.missingTitle')} />
  }
  if (props.breadcrumbs.length > 1) {
    return (
      <EmptyState
        action={uploadAction}
        color="accentDrive"
        icon={FolderOpen}
        title={t('empty.folderTitle')}
      />
    )
  }
  const kind = props.group ? 'group' : 'drive'
  return (
    <EmptyState
      action={props.group ? uploadAction : { ...uploadAction, label: t('empty.driveAction') }}
      color="accentDrive"
      icon={CloudUpload}
      message={t(`empty.${kind}Message`)}
      title={t(`empty.${kind}Title`)}
    />
  )
}

function useSelectionChrome(props: FileBrowserViewProps): ScreenChrome {
  const { t } = useTranslation(['common', 'drive'])
  const selectAllLabel = props.hasNextPage
    ? t('drive:selectFirst', { count: props.files.length })
    : t('selectAll')
  const actions = [
    { icon: FolderInput, label: t('move'), onPress: props.onMoveSelection },
    { icon: Trash, label: t('delete'), onPress: props.onDeleteSelection, isDestructive: true },
  ]
  return {
    title: t('selectedCount', { count: props.selectedIds.size }),
    backIcon: 'close',
    onBack: props.onEndSelection,
    actions: (
      <Button label={selectAllLabel} onPress={props.onSelectAll} size="small" variant="plain" />
    ),
    footer: <SelectionBar actions={actions} />,
  }
}

function useBrowsingChrome(props: FileBrowserViewProps): ScreenChrome {
  const { group, searchText, onSearchTextChange } = props
  const { t } = useTranslation(['drive', 'common', 'groups'])
  const { status } = props.listState
  // An empty folder has an upload button of its own, and a loading one may turn out empty.
  const hasUploadButton = status === 'ready' ? props.files.length > 0 : status !== 'loading'
  return {
    title: group?.name ?? t('title'),
    subtitle: group?.subtitle,
    onBack: props.onBack,
    actions: (
      <>
        <IconButton
          icon={Search}
          label={t('common:search')}
          onPress={() => onSearchTextChange(searchText ?? '')}
        />
        {group ? (
          <IconButton icon={Users} label={t('groups:members')} onPress={group.onShowMembers} />
        ) : (
          <IconButton icon={FolderPlus} label={t('newFolder')} onPress={props.onCreateFolder} />
        )}
        <IconButton icon={Ellipsis} label={t('common:more')} onPress={props.onShowMenu} />
      </>
    ),
    toolbar:
      searchText === null ? (
        props.segmentedControl
      ) : (
        <SearchField
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          onCancel={() => onSearchTextChange(null)}
          onChangeText={onSearchTextChange}
          placeholder={t('searchPlaceholder')}
          value={searchText}
        />
      ),
    floatingButton: searchText === null && hasUploadButton && (
      <FloatingButton icon={Upload} label={t('upload')} onPress={props.onUpload} />
    ),
  }
}

export function FileBrowserView(props: FileBrowserViewProps): ReactElement {
  const { t } = useTranslation('drive')
  const selectionChrome = useSelectionChrome(props)
  const browsingChrome = useBrowsingChrome(props)
  return (
    // The toolbar stays during a selection, so that the rows do not move under the finger.
    <Screen
      toolbar={browsingChrome.toolbar}
      {...(props.selectedIds.size > 0 ? selectionChrome : browsingChrome)}
    >
      {props.isOffline && props.listState.status === 'ready' && (
        <Banner icon={CloudOff} message={t('offline')} />
      )}
      {props.uploadStatus}
      <FileList {...props} empty={<EmptyFolder {...props} />} />
    </Screen>
  )
}
