import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, type PressableProps, View } from 'react-native'

import type { DriveFile } from '@/api/generated'
import { HighlightedText } from '@/components/ui/highlighted-text'
import { IconButton } from '@/components/ui/icon-button'
import { RowContent } from '@/components/ui/list-row'
import { SelectionMark } from '@/components/ui/selection-mark'
import { Text } from '@/components/ui/text'
import type { ContentSource } from '@/device/file-storage'
import { formatPhoneNumber } from '@/lib/phone-number'
import { useFormatters } from '@/lib/use-formatters'
import { getTint, radius, reducedMaxFontScale, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { getFileLabel } from './drive-model'
import { FileThumbnail } from './FileThumbnail'

interface FileItemProps {
  file: DriveFile
  thumbnail?: ContentSource
  query?: string
  /** Set it, to either value, while the user selects files. */
  isSelected?: boolean
  /** The file is open in the pane beside the list. */
  isOpen?: boolean
  onPress: () => void
  onLongPress?: () => void
  onShowMenu?: () => void
}

function useFileTexts(file: DriveFile): { name: string; size: string; details: string } {
  const { t } = useTranslation('drive')
  const { formatDay, formatSize } = useFormatters()
  const size = file.isFolder
    ? t('itemCount', { count: file.childCount })
    : formatSize(file.sizeBytes)
  // No-break spaces keep the number on one line.
  const uploader =
    file.uploaderPhone && formatPhoneNumber(file.uploaderPhone).replaceAll(' ', '\u00a0')
  const details = file.isFolder ? [size] : [size, formatDay(file.createdAt), uploader]
  return { name: getFileLabel(file, t), size, details: details.filter(Boolean).join(' · ') }
}

function getPressableProps({ isSelected, onPress, onLongPress }: FileItemProps): PressableProps {
  return {
    'aria-checked': isSelected,
    role: isSelected === undefined ? 'button' : 'checkbox',
    onPress: () => onPress(),
    onLongPress,
  }
}

function MenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('drive')
  return (
    <IconButton
      color="textSecondary"
      icon={Ellipsis}
      label={t('moreFor', { name })}
      onPress={onPress}
      size={18}
    />
  )
}

export function FileRow(props: FileItemProps): ReactElement {
  const { file, thumbnail, query, isSelected, isOpen, onShowMenu } = props
  const styles = useStyles()
  const { name, details } = useFileTexts(file)
  const hasMenu = isSelected === undefined && onShowMenu !== undefined
  return (
    <View style={[styles.row, (isOpen || isSelected) && styles.selected]}>
      <Pressable
        {...getPressableProps(props)}
        style={({ pressed }) => [styles.rowMain, pressed && styles.pressed]}
      >
        <View style={styles.rowContent}>
          <RowContent
            leading={<FileThumbnail file={file} source={thumbnail} variant="row" />}
            query={query}
            subtitle={details}
            title={name}
          />
        </View>
        <View style={styles.rowEnd}>
          {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        </View>
      </Pressable>
      {hasMenu && (
        <View style={styles.rowMenu}>
          <MenuButton name={name} onPress={onShowMenu} />
        </View>
      )}
    </View>
  )
}

export function FileTile(props: FileItemProps): ReactElement {
  const { file, thumbnail, query, isSelected, isOpen, onShowMenu } = props
  const styles = useStyles()
  const { name, size } = useFileTexts(file)
  return (
    <View style={[styles.tile, (isOpen || isSelected) && styles.selected]}>
      <Pressable {...getPressableProps(props)} style={({ pressed }) => pressed && styles.dimmed}>
        <FileThumbnail file={file} source={thumbnail} variant="tile" />
        <HighlightedText
          maxFontSizeMultiplier={reducedMaxFontScale}
          numberOfLines={1}
          query={query}
          style={styles.tileName}
          text={name}
          variant="caption"
          weight="medium"
        />
        <Text
          color="textTertiary"
          maxFontSizeMultiplier={reducedMaxFontScale}
          numberOfLines={1}
          style={styles.tileSize}
          variant="caption"
        >
          {size}
        </Text>
        {isSelected !== undefined && (
          <View style={styles.tileMark}>
            <SelectionMark isOverImage isSelected={isSelected} />
          </View>
        )}
      </Pressable>
      {isSelected === undefined && onShowMenu && (
        <View style={styles.tileMenu}>
          <MenuButton name={name} onPress={onShowMenu} />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: getTint(colors.accentMail) },
  pressed: { backgroundColor: colors.inset },
  dimmed: { opacity: 0.6 },
  row: { justifyContent: 'center' },
  rowMain: { alignItems: 'center', flexDirection: 'row' },
  rowContent: { flex: 1 },
  rowEnd: { width: 38 },
  rowMenu: { position: 'absolute', right: spacing.xs },
  tile: { borderRadius: radius.card, padding: spacing.sm },
  tileName: { marginTop: 6 },
  tileSize: { marginRight: 20 },
  tileMark: { position: 'absolute', right: 6, top: 6 },
  tileMenu: { bottom: -5, position: 'absolute', right: -spacing.xs },
}))
