import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { NoteContainer } from '@/features/notes/NoteContainer'

export default function NoteRoute(): ReactElement {
  const { noteId } = useLocalSearchParams<{ noteId: string }>()
  return (
    <NoteContainer
      hasBackButton
      key={noteId}
      noteId={noteId}
      onClose={router.back}
      onReplace={(id) => router.setParams({ noteId: id })}
    />
  )
}
