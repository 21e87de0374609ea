import type { ReactElement } from 'react'
import { Text } from 'react-native'

import type { HtmlViewProps } from '@/device/html-view'

/** Renders the text of the document's body, which is what a test without a browser can check. */
export function StandInHtmlView({ html }: HtmlViewProps): ReactElement {
  const body = html.slice(html.indexOf('<body>'))
  return <Text>{body.replace(/<[^>]*>/g, ' ').trim()}</Text>
}
