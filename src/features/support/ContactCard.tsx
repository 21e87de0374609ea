import Headset from 'lucide-react-native/icons/headset'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'

export function ContactCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('help')
  return (
    <Card>
      <ListRow
        hasChevron
        leading={<IconTile color="accentMail" icon={Headset} />}
        onPress={onPress}
        subtitle={t('contactHint')}
        title={t('contact')}
      />
    </Card>
  )
}
