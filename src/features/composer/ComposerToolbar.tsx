import type { LucideIcon } from 'lucide-react-native'
import Bold from 'lucide-react-native/icons/bold'
import Camera from 'lucide-react-native/icons/camera'
import Italic from 'lucide-react-native/icons/italic'
import Link from 'lucide-react-native/icons/link'
import List from 'lucide-react-native/icons/list'
import Paperclip from 'lucide-react-native/icons/paperclip'
import Underline from 'lucide-react-native/icons/underline'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { spacing } from '@/theme/tokens'

import type { Format, RichText } from './use-rich-text'

const formats: { format: Format; icon: LucideIcon }[] = [
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'underline', icon: Underline },
  { format: 'unorderedList', icon: List },
  { format: 'link', icon: Link },
]

interface ComposerToolbarProps {
  richText: RichText
  trailing?: ReactNode
  onAttach: () => void
  onTakePhoto: () => void
}

export function ComposerToolbar({
  richText,
  trailing,
  onAttach,
  onTakePhoto,
}: ComposerToolbarProps): ReactElement {
  const { t } = useTranslation('composer')
  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {formats.map(({ format, icon }) => (
          <IconButton
            color="textSecondary"
            icon={icon}
            isSelected={richText.formatState?.[format].isActive ?? false}
            key={format}
            label={t(`formats.${format}`)}
            onPress={() => richText.toggleFormat(format)}
          />
        ))}
      </ScrollView>
      <IconButton
        color="textSecondary"
        icon={Paperclip}
        label={t('attach.title')}
        onPress={onAttach}
      />
      <IconButton
        color="textSecondary"
        icon={Camera}
        label={t('attach.camera')}
        onPress={onTakePhoto}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
})
