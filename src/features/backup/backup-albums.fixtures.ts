import { defineFixtures, noop } from '@/lib/fixtures'

import { AlbumsView, type AlbumsViewProps } from './AlbumsView'

const names = [
  'Camera',
  'Screenshots',
  '家人',
  'Hangzhou in spring, with the tea villages and the long walk around West Lake',
]

const props: AlbumsViewProps = {
  albums: names.map((name) => ({ id: name, name })),
  albumIds: ['Camera', '家人'],
  onChange: noop,
  onGrantAccess: noop,
  onRetry: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(AlbumsView, {
  chosen: props,
  empty: { ...props, albums: [], albumIds: [] },
  loading: { ...props, albums: 'loading' },
  error: { ...props, albums: 'error' },
  denied: { ...props, albums: 'denied' },
  limited: { ...props, albums: 'limited' },
})
