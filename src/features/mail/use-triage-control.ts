import { useTranslation } from 'react-i18next'

import type { TriageAction } from '@/api/generated'
import type { IconAction } from '@/components/ui/action'

import { actionIcons } from './mail-icons'

/** Returns a function that gives a triage action its label, icon and press handler. */
export function useTriageControl(
  onTriage: (action: TriageAction) => void,
): (action: TriageAction) => IconAction {
  const { t } = useTranslation('mail')
  return (action) => ({
    label: t(`actions.${action}`),
    icon: actionIcons[action],
    onPress: () => onTriage(action),
  })
}
