import type { Duration } from 'date-fns'
import { sub } from 'date-fns/sub'
import { type ComponentType, createElement, type ReactElement } from 'react'

import type { TabName } from '@/components/common/tab-bar'

import type { ListState } from './list-state'

interface FixtureOptions {
  /** Renders the tab bar under the view, with this tab selected. */
  tab?: TabName
}

export interface FixtureSet extends FixtureOptions {
  elements: Record<string, ReactElement>
}

/** Declares the states of `view` for the gallery, which finds every `*.fixtures.ts(x)` file. */
export function defineFixtures<Props extends object>(
  view: ComponentType<Props>,
  states: Record<string, NoInfer<Props>>,
  options: FixtureOptions = {},
): FixtureSet {
  const entries = Object.entries(states).map(
    ([name, props]) => [name, createElement(view, props)] as const,
  )
  return { ...options, elements: Object.fromEntries(entries) }
}

export function noop(): void {
  // Fixtures are static, so their callbacks have no effect.
}

export const failedListState: ListState = { status: 'error', onRefresh: () => Promise.resolve() }

export function getPastTime(age: Duration): string {
  return sub(Date.now(), age).toISOString()
}
