import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FileIcon } from '@/components/ui/file-icon'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { ErrorState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { spacing } from '@/theme/tokens'

import type { FileMetadata } from './vault-keys'

export interface DecryptionViewProps {
  metadata: FileMetadata
  fraction: number
  errorMessage?: string
  onRetry: () => void
  onClose: () => void
}

export function DecryptionView(props: DecryptionViewProps): ReactElement {
  const { metadata, fraction, errorMessage, onRetry, onClose } = props
  const { t } = useTranslation(['vault', 'common'])
  const { formatSize } = useFormatters()
  const size = formatSize(metadata.sizeBytes)
  return (
    <Screen backIcon="close" onBack={onClose} subtitle={size} title={metadata.name}>
      <Card isFilling isPadded style={styles.card}>
        {errorMessage ? (
          <ErrorState message={errorMessage} onRetry={onRetry} />
        ) : (
          <>
            <FileIcon mime={metadata.mime} name={metadata.name} size={72} />
            <Text variant="headline">{t('decrypting')}</Text>
            <View style={styles.progress}>
              <ProgressBar label={t('decrypting')} value={fraction} />
            </View>
            <Text color="textTertiary" variant="mono">
              {formatSize(Math.round(fraction * metadata.sizeBytes))} / {size}
            </Text>
            <Button label={t('common:cancel')} onPress={onClose} size="small" variant="secondary" />
          </>
        )}
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, justifyContent: 'center' },
  progress: { maxWidth: 320, width: '100%' },
})
