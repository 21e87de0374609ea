import { router } from 'expo-router'

import type { ComposeParams } from './ComposerLoader'

/** Expo Router decodes a parameter twice, which would turn the `%20` of a link into a space. */
export function openComposer(params: ComposeParams): void {
  const escapedEntries = Object.entries(params).map(([name, value]) => [
    name,
    value?.replaceAll('%', '%25'),
  ])
  router.push({ pathname: '/compose', params: Object.fromEntries(escapedEntries) })
}
