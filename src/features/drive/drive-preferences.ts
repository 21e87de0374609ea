import { createUserStore } from '@/storage/user-store'

import type { FileLayout, Sorting } from './drive-model'

export const useDrivePreferences = createUserStore<{ layout: FileLayout; sorting: Sorting }>(
  'drivePreferences',
  { layout: 'list', sorting: { sort: 'name', order: 'asc' } },
)
