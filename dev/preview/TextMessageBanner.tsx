import MessageSquare from 'lucide-react-native/icons/message-square'
import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'

import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { formatPhoneNumber } from '@/lib/phone-number'
import { useSessionStore } from '@/session/session-store'
import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { getFloatingCardStyle } from './floating-card-style'
import { serverUrls } from './server-urls'

const POLL_INTERVAL_MS = 700
const DISPLAY_DURATION_MS = 20_000

interface TextMessage {
  phone: string
  text: string
}

/** Polls the dev server's SMS stand-in, and reports each message sent from now on. */
function watchTextMessages(onMessage: (message: TextMessage) => void): () => void {
  let knownCount: number | undefined
  async function poll(): Promise<void> {
    const response = await fetch(`${serverUrls.controlUrl}/sms`).catch(() => null)
    if (!response?.ok) return
    const { items } = (await response.json()) as { items: TextMessage[] }
    if (items[0] && knownCount !== undefined && items.length > knownCount) onMessage(items[0])
    knownCount = items.length
  }
  void poll()
  const timer = setInterval(() => void poll(), POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** Shows an SMS as a phone's notification would. A sign-in dismisses it. */
export function TextMessageBanner(): ReactElement | null {
  const styles = useStyles()
  const [message, setMessage] = useState<TextMessage | null>(null)

  useEffect(() => watchTextMessages(setMessage), [])
  useEffect(() => useSessionStore.subscribe(() => setMessage(null)), [])
  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS)
    return () => clearTimeout(timer)
  }, [message])

  if (!message) return null
  return (
    <View style={styles.banner}>
      <IconTile color="accentDrive" icon={MessageSquare} />
      <View style={styles.texts}>
        <Text color="textTertiary" variant="caption">
          {`Simulated SMS to ${formatPhoneNumber(message.phone)}`}
        </Text>
        <Text testID="text-message" variant="secondary">
          {message.text}
        </Text>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...getFloatingCardStyle(colors),
    alignItems: 'center',
    alignSelf: 'center',
    bottom: 120,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
}))
