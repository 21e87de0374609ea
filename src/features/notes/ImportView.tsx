import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileHeadphone from 'lucide-react-native/icons/file-headphone'
import ScanText from 'lucide-react-native/icons/scan-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { ImportFailure, ImportKind } from './note-imports'

export interface ImportViewProps {
  kind: ImportKind
  title: string
  uploadedFraction: number
  failure?: ImportFailure
  isOnline: boolean
  onBack?: () => void
  onRetry: () => void
  onChooseAnother: () => void
  onDiscard: () => void
}

function ImportProgress({ kind, uploadedFraction, isOnline }: ImportViewProps): ReactElement {
  const { t } = useTranslation('notes')
  const { colors } = useTheme()
  const isUploaded = uploadedFraction >= 1
  const title = t(`imports.${kind}.${isUploaded ? 'reading' : 'uploading'}`)
  return (
    <View>
      <EmptyState
        color="accentNotes"
        icon={kind === 'image' ? ScanText : FileHeadphone}
        message={t(isOnline ? 'imports.continues' : 'imports.offlineMessage')}
        title={isOnline ? title : t('imports.offlineTitle')}
      />
      <View style={styles.progress}>
        {isUploaded && isOnline ? (
          <ActivityIndicator color={colors.textTertiary} />
        ) : (
          <ProgressBar color="barNotes" label={title} value={uploadedFraction} />
        )}
      </View>
    </View>
  )
}

export function ImportView(props: ImportViewProps): ReactElement {
  const { kind, title, failure, onBack, onRetry, onChooseAnother, onDiscard } = props
  const { t } = useTranslation(['notes', 'common'])
  const action = failure?.canRetry
    ? { label: t('common:retry'), onPress: onRetry }
    : { label: t(`imports.${kind}.chooseAnother`), onPress: onChooseAnother }
  return (
    <Screen
      footer={
        <Button
          label={t(failure ? 'imports.discard' : 'common:cancel')}
          onPress={onDiscard}
          variant="secondary"
        />
      }
      isScrollable
      onBack={onBack}
      title={title}
    >
      <Card style={styles.card}>
        {failure ? (
          <EmptyState
            action={action}
            color="danger"
            icon={CircleAlert}
            message={failure.message}
            title={t(`imports.${kind}.failed`)}
          />
        ) : (
          <ImportProgress {...props} />
        )}
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignSelf: 'center', height: spacing.xxl, width: 200 },
})
