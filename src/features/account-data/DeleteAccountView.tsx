import AtSign from 'lucide-react-native/icons/at-sign'
import Download from 'lucide-react-native/icons/download'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Link from 'lucide-react-native/icons/link'
import Mail from 'lucide-react-native/icons/mail'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { User } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FormTextField } from '@/components/ui/form-text-field'
import { Icon } from '@/components/ui/icon'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { parsePhoneNumber } from '@/lib/phone-number'
import { spacing } from '@/theme/tokens'

const losses = [
  { name: 'mail', icon: Mail },
  { name: 'files', icon: HardDrive },
  { name: 'notes', icon: NotebookPen },
  { name: 'sharing', icon: Link },
  { name: 'accounts', icon: AtSign },
] as const

export interface DeleteAccountViewProps {
  user: Pick<User, 'phone' | 'homeAddress'>
  isDeleting: boolean
  errorMessage?: string
  onDelete: (phone: string) => void
  onOpenExport: () => void
  onBack: () => void
}

function LossCard({ user, onOpenExport }: DeleteAccountViewProps): ReactElement {
  const { t } = useTranslation('accountData')
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {t('deletion.heading')}
        </Text>
        <Text color="textSecondary" variant="secondary">
          {t('deletion.explanation')}
        </Text>
      </View>
      {losses.map(({ name, icon }) => (
        <View key={name} style={styles.loss}>
          <Icon color="danger" icon={icon} size={18} />
          <Text style={styles.lossText} variant="secondary">
            {t(`deletion.losses.${name}`, { address: user.homeAddress })}
          </Text>
        </View>
      ))}
      <Text color="textTertiary" variant="caption">
        {t('deletion.groups')}
      </Text>
      <Button
        icon={Download}
        label={t('deletion.exportFirst')}
        onPress={onOpenExport}
        variant="secondary"
      />
    </Card>
  )
}

export function DeleteAccountView(props: DeleteAccountViewProps): ReactElement {
  const { user, isDeleting, errorMessage, onDelete, onBack } = props
  const { t } = useTranslation('accountData')
  const { control, handleSubmit, formState } = useForm({ defaultValues: { phone: '' } })
  const submitForm = handleSubmit(({ phone }) => onDelete(phone))
  return (
    <Screen isScrollable onBack={onBack} title={t('deletion.title')}>
      <LossCard {...props} />
      <Card isPadded>
        <FormTextField
          autoComplete="off"
          control={control}
          error={formState.errors.phone?.message ?? errorMessage}
          hint={t('deletion.phoneHint')}
          keyboardType="phone-pad"
          label={t('deletion.phone')}
          name="phone"
          rules={{
            validate: (text) =>
              parsePhoneNumber(text) === user.phone || t('deletion.phoneMismatch'),
          }}
        />
        <Button
          disabled={!formState.isDirty}
          isLoading={isDeleting}
          label={t('deletion.action')}
          onPress={() => void submitForm()}
          variant="danger"
        />
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  loss: { flexDirection: 'row', gap: spacing.md },
  lossText: { flex: 1, minWidth: 0 },
})
