import { existsSync } from 'node:fs'

const INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

/** Returns the path of the system's Chromium, which `CHROMIUM_PATH` overrides. */
export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? INSTALL_PATHS.find(existsSync)
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH')
  return executablePath
}
