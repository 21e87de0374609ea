import { createFakePush } from '../../../dev/fakePush'
import { useDeviceState } from '../../../dev/stand-ins/device-state'
import { createStandInServices } from '../../../dev/stand-ins/services'
import { startMailAlerts } from './mail-alerts'

it('shows a mail once when it is pushed twice', async () => {
  jest.useFakeTimers()
  const message = { mailId: 'mail-1', sender: 'Lin Wei', subject: '' }
  const push = createFakePush([
    { delayMs: 10, message },
    { delayMs: 20, message },
  ])
  startMailAlerts({ ...createStandInServices(), push })

  await push.register('token')
  await jest.advanceTimersByTimeAsync(20)

  expect(useDeviceState.getState().notifications).toEqual([
    { id: 'mail-1', title: 'Lin Wei', body: '(No subject)' },
  ])
})
