import { parseApiUrl } from './api-url'

it('removes spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.dialpost.example/ ')).toBe('https://api.dialpost.example')
})

it.each([undefined, '', 'http://api.dialpost.example', 'api.dialpost.example', 'https://'])(
  'refuses %j',
  (text) => {
    expect(() => parseApiUrl(text)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address')
  },
)
