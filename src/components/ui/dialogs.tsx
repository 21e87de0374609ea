import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'

import type { Action } from './action'
import { Dialog, type DialogOptions } from './dialog'
import { ListRow } from './list-row'
import { removeOverlay, setOverlay } from './overlay-store'
import { PromptDialog, type PromptOptions } from './prompt-dialog'
import { SheetPanel } from './sheet'

let overlayCount = 0

/** Shows the element that `render` returns until it calls `close`, and resolves to that result. */
function presentOverlay<Result>(
  render: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  overlayCount += 1
  const id = `dialog-${overlayCount}`
  Keyboard.dismiss()
  return new Promise((resolve) => {
    const close = (result: Result): void => {
      removeOverlay(id)
      resolve(result)
    }
    setOverlay(id, render(close))
  })
}

export function confirmAction(options: DialogOptions): Promise<boolean> {
  return presentOverlay((close) => (
    <Dialog {...options} onCancel={() => close(false)} onConfirm={() => close(true)} />
  ))
}

/** Resolves to the trimmed text, or to null if the user cancels. */
export function promptText(options: PromptOptions): Promise<string | null> {
  return presentOverlay((close) => <PromptDialog {...options} onClose={close} />)
}

export interface SheetAction extends Action {
  subtitle?: string
  isDestructive?: boolean
  isSelected?: boolean
}

export function showActionSheet({
  title,
  actions,
}: {
  title?: string
  actions: SheetAction[]
}): void {
  void presentOverlay<null>((close) => (
    <SheetPanel onClose={() => close(null)} title={title}>
      {actions.map(({ label, onPress, ...rowProps }, index) => (
        <ListRow
          {...rowProps}
          key={index}
          onPress={() => {
            close(null)
            onPress()
          }}
          title={label}
        />
      ))}
    </SheetPanel>
  ))
}
