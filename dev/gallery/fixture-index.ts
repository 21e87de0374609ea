import type { ReactElement } from 'react'

import { i18n } from '@/i18n/i18n'
import type { FixtureSet } from '@/lib/fixtures'

export interface Fixture extends Pick<FixtureSet, 'tab'> {
  /** `<file name>/<state name>`, such as `inbox/empty`. */
  id: string
  groupName: string
  stateName: string
  element: ReactElement
}

// Fixtures translate their props when their modules load, before the app frame sets the language.
void i18n.changeLanguage(navigator.language.startsWith('zh') ? 'zh' : 'en')

const modules = require.context('../../src', true, /\.fixtures\.tsx?$/)

export const allFixtures: Fixture[] = modules.keys().flatMap((modulePath) => {
  const groupName = modulePath.replace(/^.*\/|\.fixtures\.tsx?$/g, '')
  const { elements, tab } = modules<{ fixtures: FixtureSet }>(modulePath).fixtures
  return Object.entries(elements).map(([stateName, element]) => ({
    id: `${groupName}/${stateName}`,
    groupName,
    stateName,
    element,
    tab,
  }))
})
