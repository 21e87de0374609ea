import { ApiError } from '@/api/api-error'

import { describeFailure, extractCode, formatPhoneInput } from './sign-in-model'

it.each([
  ['482', '482'],
  ['482 913', '482913'],
  ['４８２９１３', '482913'],
  ['4829135', '482913'],
  ['Your Dialpost code is 482913. It expires in 5 minutes.', '482913'],
  ['【Dialpost】5 分钟内有效，验证码 482913', '482913'],
  ['Your code is 482913. 5 minutes left.', '482913'],
  ['code', ''],
])('extracts the code from %j', (text, expected) => {
  expect(extractCode(text, '')).toBe(expected)
})

it('replaces typed digits with an autofilled code', () => {
  expect(extractCode('48482913', '48')).toBe('482913')
})

it('groups the digits of a pasted number', () => {
  expect(formatPhoneInput('+86 13800138000')).toBe('138 0013 8000')
})

it('leaves an incomplete number as typed', () => {
  expect(formatPhoneInput('138-00')).toBe('138-00')
})

it.each([
  [0, 'timeout', 'retryable'],
  [503, 'smsUnavailable', 'retryable'],
  [400, 'codeExpired', 'input'],
  [429, 'codeLocked', 'locked'],
  [429, 'signInLocked', 'locked'],
  [429, 'tooManyCodes', 'refused'],
])('presents status %d with code %s as %s', (status, code, expected) => {
  const error = new ApiError({ status, code, title: '', detail: '' })

  expect(describeFailure(error).kind).toBe(expected)
})
