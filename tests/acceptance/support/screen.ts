// A response can remount an element at any time, so an element that was awaited may be stale. These
// helpers query an element and use it in one synchronous step.
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

type Element = typeof screen.root

/** A text, or a function that calls one of the `queryBy` queries. */
type Target = string | RegExp | (() => Element | null | undefined)

function queryTarget(target: Target) {
  return typeof target === 'function' ? target() : screen.queryByText(target)
}

export async function waitUntilShown(target: Target) {
  await waitFor(() => {
    const element = queryTarget(target)
    if (!element) throw new Error(`no element on the screen matches ${target}`)
    expect(element).toBeOnTheScreen()
  })
}

export async function waitUntilGone(text: string | RegExp) {
  // A failed attempt prints its value, which takes seconds for an element.
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}

export async function fireWhenShown(target: Target, eventName: string, ...data: unknown[]) {
  let element
  while (!element) {
    await waitUntilShown(target)
    element = queryTarget(target)
  }
  fireEvent(element, eventName, ...data)
}

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireWhenShown(() => screen.queryByRole(role, { name, disabled: false }), 'press')
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name)
}

/** Presses the last button with that name, which is the one in the open sheet or dialog. */
export async function pressTopButton(name: string | RegExp) {
  const query = { name, disabled: false }
  await fireWhenShown(() => screen.queryAllByRole('button', query).at(-1), 'press')
}

export async function typeText(label: string | RegExp, text: string) {
  await fireWhenShown(() => screen.queryByLabelText(label), 'changeText', text)
}

export async function waitForFieldValue(label: string, expected: string) {
  await waitFor(() => expect(screen.queryByLabelText(label)?.props.value).toBe(expected))
}
