import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { MailSummary, TriageAction } from '@/api/generated'
import { showActionSheet } from '@/components/ui/dialogs'
import { SelectionBar } from '@/components/ui/selection-bar'
import {
  getDeleteAction,
  getReadAction,
  getStarAction,
  listFilingActions,
} from '@/features/mail/triage-model'
import { useTriageControl } from '@/features/mail/use-triage-control'

interface MailSelectionBarProps {
  mails: MailSummary[]
  onTriage: (mails: MailSummary[], action: TriageAction) => void
}

export function MailSelectionBar({ mails, onTriage }: MailSelectionBarProps): ReactElement {
  const { t } = useTranslation()
  const getControl = useTriageControl((action) => onTriage(mails, action))
  const filingControls = listFilingActions(mails).map(getControl)
  const moreControls = filingControls.slice(1)
  const moreControl = {
    icon: Ellipsis,
    label: t('more'),
    onPress: () => showActionSheet({ actions: moreControls }),
  }
  return (
    <SelectionBar
      actions={[
        getControl(getReadAction(mails)),
        getControl(getStarAction(mails)),
        ...filingControls.slice(0, 1),
        { ...getControl(getDeleteAction(mails)), isDestructive: true },
        ...(moreControls.length > 0 ? [moreControl] : []),
      ]}
    />
  )
}
