import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/card'
import { FormTextField } from '@/components/ui/form-text-field'
import { Panel } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import type { ConnectionValues } from './connection-model'
import type { ProviderPreset } from './provider-presets'

interface CredentialCardProps {
  control: Control<ConnectionValues>
  preset: ProviderPreset | undefined
  showsUsername: boolean
  onSubmit: () => void
}

/** The login fields, under the provider's instructions for getting its kind of password. */
export function CredentialCard({
  control,
  preset,
  showsUsername,
  onSubmit,
}: CredentialCardProps): ReactElement {
  const { t } = useTranslation('accounts')
  const credential = preset?.credential ?? 'password'
  const help = preset && (
    <Panel
      color={credential === 'oauth' ? 'accentNotes' : 'accentMail'}
      icon={credential === 'oauth' ? Info : KeyRound}
      title={t(`credentials.${credential}.helpTitle`)}
    >
      <Text variant="secondary">{t(`providers.${preset.id}.help`)}</Text>
    </Panel>
  )
  if (credential === 'oauth') return <Card isPadded>{help}</Card>

  return (
    <Card isPadded style={styles.card}>
      {help}
      {showsUsername && (
        <FormTextField
          autoCapitalize="none"
          autoCorrect={false}
          control={control}
          inputMode="email"
          label={t('form.username')}
          maxLength={320}
          name="username"
          rules={{ validate: (username) => username.trim() !== '' || t('form.usernameRequired') }}
        />
      )}
      <FormTextField
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        control={control}
        hint={t('form.passwordHint')}
        label={t(`credentials.${credential}.label`)}
        maxLength={500}
        name="password"
        onSubmitEditing={onSubmit}
        returnKeyType="go"
        rules={{ validate: (password) => password.trim() !== '' || t('form.passwordRequired') }}
        secureTextEntry
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
})
