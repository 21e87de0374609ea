import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { ErrorState, PermissionState } from '@/components/ui/states'
import { SwitchRow } from '@/components/ui/switch-row'
import type { LibraryAlbum } from '@/device/photo-library'

export interface AlbumsViewProps {
  albums: LibraryAlbum[] | 'loading' | 'error' | 'denied' | 'limited'
  /** Null means the whole library. */
  albumIds: string[] | null
  onChange: (albumIds: string[] | null) => void
  onGrantAccess: () => void
  onRetry: () => void
  onBack: () => void
}

function AlbumChoice({
  albums,
  albumIds,
  onChange,
}: AlbumsViewProps & { albums: LibraryAlbum[] }): ReactElement {
  const { t } = useTranslation('backup')
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Images}
          onValueChange={(isAll) => onChange(isAll ? null : [])}
          subtitle={t('albums.allHint')}
          title={t('albums.all')}
          value={albumIds === null}
        />
      </RowGroup>
      <RowGroup separatorInset={16} title={t('albums.heading')}>
        {albums.length === 0 && <ListRow title={t('albums.empty')} />}
        {albums.map(({ id, name }) => {
          const otherIds = (albumIds ?? albums.map((album) => album.id)).filter(
            (other) => other !== id,
          )
          return (
            <SwitchRow
              key={id}
              onValueChange={(isChosen) => onChange(isChosen ? [...otherIds, id] : otherIds)}
              title={name}
              value={albumIds?.includes(id) ?? true}
            />
          )
        })}
      </RowGroup>
      {albumIds?.length === 0 && <Banner message={t('albums.noneChosen')} />}
    </>
  )
}

export function AlbumsView(props: AlbumsViewProps): ReactElement {
  const { albums } = props
  const { t } = useTranslation('backup')
  return (
    <Screen
      hasReadableWidth
      isScrollable={Array.isArray(albums)}
      onBack={props.onBack}
      title={t('albums.title')}
    >
      {Array.isArray(albums) ? (
        <AlbumChoice {...props} albums={albums} />
      ) : (
        <Card isFilling>
          {albums === 'loading' && <SkeletonRows leading="none" lineCount={1} />}
          {albums === 'error' && (
            <ErrorState message={t('albums.loadFailed')} onRetry={props.onRetry} />
          )}
          {albums === 'denied' && (
            <PermissionState
              icon={Images}
              message={t('photoAccess.message')}
              onGrant={props.onGrantAccess}
              title={t('photoAccess.title')}
            />
          )}
          {albums === 'limited' && (
            <PermissionState
              icon={Images}
              message={t('limited.photos')}
              onGrant={props.onGrantAccess}
              title={t('albums.needsFullAccess')}
            />
          )}
        </Card>
      )}
    </Screen>
  )
}
