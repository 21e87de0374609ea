import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FileBrowserContainer } from '@/features/drive/FileBrowserContainer'

import { GroupLoader } from './GroupLoader'

export function GroupFilesContainer({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('groups')
  return (
    <GroupLoader groupId={groupId}>
      {({ group: { id, name, memberCount } }) => (
        <FileBrowserContainer
          group={{
            id,
            name,
            subtitle: t('memberCount', { count: memberCount }),
            onShowMembers: () => router.push(`/groups/${id}/members`),
          }}
          onBack={() => router.back()}
        />
      )}
    </GroupLoader>
  )
}
