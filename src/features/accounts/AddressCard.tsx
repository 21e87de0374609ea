import { type ReactElement, useRef, useState } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { FormTextField } from '@/components/ui/form-text-field'
import { ListRow } from '@/components/ui/list-row'
import { Separator } from '@/components/ui/separator'
import { Sheet } from '@/components/ui/sheet'
import { getDomain } from '@/lib/mail-address'
import { spacing } from '@/theme/tokens'

import {
  type ConnectionValues,
  followAddress,
  listAddressCompletions,
  parseAddress,
  suggestValues,
} from './connection-model'
import { type ProviderPreset, providerPresets } from './provider-presets'

interface AddressCardProps {
  form: UseFormReturn<ConnectionValues>
  preset: ProviderPreset | undefined
  hasAddress: boolean
}

/** The address of a new account, and the provider that it suggests. */
export function AddressCard({ form, preset, hasAddress }: AddressCardProps): ReactElement {
  const { t } = useTranslation('accounts')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const previousAddress = useRef(form.getValues('address'))
  const getName = (option: ProviderPreset | undefined): string =>
    option ? t(`providers.${option.id}.name`) : t('form.otherProvider')

  function setServers({ username, imap, smtp }: ConnectionValues): void {
    form.setValue('username', username)
    form.setValue('imap', imap)
    form.setValue('smtp', smtp)
  }

  function changeAddress(): void {
    const values = form.getValues()
    setServers(followAddress(values, previousAddress.current))
    previousAddress.current = values.address
  }

  function completeAddress(address: string): void {
    form.setValue('address', address, { shouldDirty: true, shouldValidate: true })
    changeAddress()
  }

  function choosePreset(option: ProviderPreset | undefined): void {
    setServers(suggestValues(form.getValues('address'), option))
    setIsSheetOpen(false)
  }

  return (
    <Card>
      <View style={styles.field}>
        <FormTextField
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          autoFocus={!hasAddress}
          control={form.control}
          inputMode="email"
          label={t('form.address')}
          maxLength={320}
          name="address"
          onSubmitEditing={() => form.setFocus('password')}
          returnKeyType="next"
          rules={{
            onChange: changeAddress,
            validate: (address) => !!parseAddress(address) || t('errors.invalidAccountAddress'),
          }}
        />
        {!hasAddress && <AddressCompletions form={form} onPress={completeAddress} />}
      </View>
      {hasAddress && (
        <>
          <Separator inset={spacing.lg} />
          <ListRow
            hasChevron
            onPress={() => setIsSheetOpen(true)}
            title={t('form.provider')}
            value={getName(preset)}
          />
        </>
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('form.provider')}>
        {[undefined, ...providerPresets].map((option) => (
          <ListRow
            isSelected={option === preset}
            key={option?.id ?? 'other'}
            onPress={() => choosePreset(option)}
            title={getName(option)}
          />
        ))}
      </Sheet>
    </Card>
  )
}

interface AddressCompletionsProps {
  form: UseFormReturn<ConnectionValues>
  onPress: (address: string) => void
}

function AddressCompletions({ form, onPress }: AddressCompletionsProps): ReactElement | null {
  const completions = listAddressCompletions(useWatch({ control: form.control, name: 'address' }))
  if (completions.length === 0) return null
  return (
    <View style={styles.completions}>
      {completions.map((address) => (
        <Chip key={address} label={`@${getDomain(address)}`} onPress={() => onPress(address)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, padding: spacing.lg },
  completions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
