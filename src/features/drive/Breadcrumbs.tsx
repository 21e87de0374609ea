import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Fragment, type ReactElement, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { minTouchSize, spacing } from '@/theme/tokens'

import type { Breadcrumb } from './drive-model'

interface BreadcrumbsProps {
  breadcrumbs: Breadcrumb[]
  onOpen: (index: number) => void
}

export function Breadcrumbs({ breadcrumbs, onOpen }: BreadcrumbsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      ref={scrollViewRef}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {breadcrumbs.map(({ folderId, name }, index) => {
        const isCurrent = index === breadcrumbs.length - 1
        return (
          <Fragment key={folderId ?? 'root'}>
            {index > 0 && <Icon color="disabled" icon={ChevronRight} size={14} />}
            <PressableScale
              disabled={isCurrent}
              onPress={() => onOpen(index)}
              role="link"
              style={styles.breadcrumb}
            >
              <Text
                color={isCurrent ? 'textPrimary' : 'textTertiary'}
                numberOfLines={1}
                variant="secondary"
                weight="medium"
              >
                {name}
              </Text>
            </PressableScale>
          </Fragment>
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', paddingHorizontal: spacing.md },
  breadcrumb: {
    justifyContent: 'center',
    maxWidth: 200,
    minHeight: minTouchSize,
    minWidth: minTouchSize,
    paddingHorizontal: spacing.xs,
  },
})
