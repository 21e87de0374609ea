import CircleX from 'lucide-react-native/icons/circle-x'
import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { useDebouncedInput } from '@/lib/use-debounced-input'
import { minTouchSize, radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { Button } from './button'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { TextInput, type TextInputProps } from './text-input'

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength' | 'onFocus'> {
  value: string
  placeholder: string
  onChangeText: (value: string) => void
  /** Adds a Cancel button. */
  onCancel?: () => void
}

export function SearchField({ onCancel, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const input = useDebouncedInput(inputProps)

  function cancelSearch(): void {
    Keyboard.dismiss()
    input.onChangeText('')
    onCancel?.()
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon color="textTertiary" icon={Search} size={18} />
        <TextInput
          {...inputProps}
          {...input}
          aria-label={inputProps.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          role="searchbox"
          style={styles.input}
        />
        {input.value !== '' && (
          <IconButton
            color="textTertiary"
            icon={CircleX}
            label={t('clear')}
            onPress={() => input.onChangeText('')}
            size={18}
          />
        )}
      </View>
      {onCancel && (
        <Button label={t('cancel')} onPress={cancelSearch} size="small" variant="plain" />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  field: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.md,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: { flex: 1, fontSize: 15, minHeight: minTouchSize },
}))
