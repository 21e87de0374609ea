import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AiTone } from '@/api/generated'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { radius, reducedMaxFontScale } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { tones } from './ai-model'

interface ToneSelectorProps {
  value: AiTone
  onChange: (tone: AiTone) => void
}

export function ToneSelector({ value, onChange }: ToneSelectorProps): ReactElement {
  const { t } = useTranslation('ai')
  const styles = useStyles()
  return (
    <View aria-label={t('write.tone')} role="radiogroup" style={styles.group}>
      {tones.map((tone) => (
        <PressableScale
          aria-checked={tone === value}
          hitSlop={{ bottom: 5, top: 5 }}
          key={tone}
          onPress={() => onChange(tone)}
          role="radio"
          style={[styles.tone, tone === value && styles.selected]}
        >
          <Text
            color={tone === value ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={reducedMaxFontScale}
            variant="secondary"
            weight="medium"
          >
            {t(`write.tones.${tone}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  tone: {
    borderRadius: radius.full,
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: 10,
  },
  selected: { backgroundColor: colors.raised },
}))
