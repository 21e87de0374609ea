import CircleStop from 'lucide-react-native/icons/circle-stop'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Panel } from '@/components/ui/panel'
import { getTint } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { AnswerProps } from './AnswerActions'
import { AnswerText } from './AnswerText'

interface AiSummaryViewProps extends AnswerProps {
  onClear: () => void
}

export function AiSummaryView(props: AiSummaryViewProps): ReactElement {
  const { answer, onGenerate } = props
  const { t } = useTranslation('ai')
  const { colors } = useTheme()
  if (answer.status === 'idle') {
    return (
      <Button
        color="accentAi"
        icon={Sparkles}
        label={t('summary.title')}
        onPress={onGenerate}
        size="small"
        style={[styles.button, { backgroundColor: getTint(colors.accentAi) }]}
      />
    )
  }
  return (
    <Panel
      action={<SummaryActions {...props} />}
      color="accentAi"
      icon={Sparkles}
      title={t('summary.title')}
    >
      <AnswerText answer={answer} />
    </Panel>
  )
}

function SummaryActions({ answer, onGenerate, onStop, onClear }: AiSummaryViewProps): ReactElement {
  const { t } = useTranslation(['ai', 'common'])
  const appearance = { color: 'textSecondary', size: 16 } as const
  if (answer.status === 'streaming') {
    return <IconButton {...appearance} icon={CircleStop} label={t('stop')} onPress={onStop} />
  }
  return (
    <>
      {answer.status !== 'complete' && (
        <IconButton
          {...appearance}
          icon={RotateCw}
          label={t('common:retry')}
          onPress={onGenerate}
        />
      )}
      <IconButton {...appearance} icon={X} label={t('summary.close')} onPress={onClear} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
})
