import type { ReactElement } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ConnectionSide, TransportSecurity } from '@/api/generated'
import { Card } from '@/components/ui/card'
import { FormTextField } from '@/components/ui/form-text-field'
import { SectionHeading } from '@/components/ui/section-heading'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { spacing } from '@/theme/tokens'

import { type ConnectionValues, followSecurity, isValidPort } from './connection-model'

interface ServerFieldsProps {
  form: UseFormReturn<ConnectionValues>
  side: ConnectionSide
  /** Called for the host, whose text can change the provider while it is being typed. */
  onFocus: () => void
}

const securityOptions = [
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'starttls', label: 'STARTTLS' },
] as const

export function ServerFields({ form, side, onFocus }: ServerFieldsProps): ReactElement {
  const { t } = useTranslation('accounts')
  const security = useWatch({ control: form.control, name: `${side}.security` })

  function changeSecurity(nextSecurity: TransportSecurity): void {
    const port = followSecurity(side, form.getValues(`${side}.port`), nextSecurity)
    form.setValue(`${side}.port`, port)
    form.setValue(`${side}.security`, nextSecurity, { shouldDirty: true })
  }

  return (
    <>
      <SectionHeading title={t(`form.${side}.title`)} />
      <Card isPadded style={styles.card}>
        <View style={styles.row}>
          <View style={styles.host}>
            <FormTextField
              aria-label={t(`form.${side}.host`)}
              autoCapitalize="none"
              autoCorrect={false}
              control={form.control}
              inputMode="url"
              label={t('form.host')}
              maxLength={300}
              name={`${side}.host`}
              onFocus={onFocus}
              rules={{ validate: (host) => host.trim() !== '' || t('form.hostRequired') }}
            />
          </View>
          <View style={styles.port}>
            <FormTextField
              aria-label={t(`form.${side}.port`)}
              control={form.control}
              inputMode="numeric"
              label={t('form.port')}
              name={`${side}.port`}
              rules={{ validate: (port) => isValidPort(port) || t('form.portInvalid') }}
            />
          </View>
        </View>
        <SegmentedControl onChange={changeSecurity} options={securityOptions} value={security} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  host: { flexBasis: 190, flexGrow: 100 },
  port: { flexBasis: 88, flexGrow: 1 },
})
