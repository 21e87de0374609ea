import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'

interface RecoveryViewProps {
  kind: 'recovery' | 'notFound'
  onContinue: () => void
}

export function RecoveryView({ kind, onContinue }: RecoveryViewProps): ReactElement {
  const { t } = useTranslation('app')
  return (
    <Screen isScrollable>
      <EmptyState
        action={{ label: t(`${kind}.action`), onPress: onContinue }}
        color={kind === 'recovery' ? 'danger' : 'accentNotes'}
        icon={kind === 'recovery' ? CircleAlert : Unlink}
        message={t(`${kind}.message`)}
        title={t(`${kind}.title`)}
      />
    </Screen>
  )
}
