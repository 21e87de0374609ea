import { coalesceByKey } from './coalesce'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('runs a burst of calls once at its start and once after it', async () => {
  const task = jest.fn().mockResolvedValue(undefined)
  const schedule = coalesceByKey(task, 250)

  for (let count = 0; count < 100; count += 1) schedule('mails')
  await jest.runAllTimersAsync()

  expect(task).toHaveBeenCalledTimes(2)
})

it('does not make one key wait for another', () => {
  const task = jest.fn().mockReturnValue(new Promise(() => {}))
  const schedule = coalesceByKey(task, 250)

  schedule('bills')
  schedule('mails')

  expect(task.mock.calls).toEqual([['bills'], ['mails']])
})
