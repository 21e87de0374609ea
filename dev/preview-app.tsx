import type { ReactElement } from 'react'
import { Text } from 'react-native'

export default function PreviewApp(): ReactElement {
  return <Text>Dialpost</Text>
}
