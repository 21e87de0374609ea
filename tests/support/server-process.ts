import { type ChildProcess, execFile, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

const runProgram = promisify(execFile)

const BINARY_PATH = path.resolve('.cache/dev-server')
const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? 'postgres:///postgres'
const FREE_ADDRESS = '127.0.0.1:0'

export interface ServerProcess {
  url: string
  controlUrl: string
  consoleUrl: string
  lmtpAddress: string
  stop: () => Promise<void>
}

/** Go skips the build when the binary is up to date. */
export async function buildDevServer() {
  await runProgram('go', ['-C', 'server', 'build', '-o', BINARY_PATH, './dev'])
}

function waitForControlUrl(child: ChildProcess) {
  return new Promise<string>((resolve, reject) => {
    let output = ''
    const readOutput = (chunk: Buffer) => {
      output += chunk.toString()
      const controlUrl = /Control\s+(\S+)\s/.exec(output)?.[1]
      if (controlUrl) resolve(controlUrl)
    }
    child.stdout?.on('data', readOutput)
    child.stderr?.on('data', readOutput)
    child.on('close', () => reject(new Error(`the dev server exited:\n${output}`)))
  })
}

/** Runs the built dev server on free ports, with an empty database and bucket of its own. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const databaseName = `dialpost_test_${randomBytes(6).toString('hex')}`
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dialpost-test-'))
  const child = spawn(BINARY_PATH, {
    cwd: 'server',
    env: {
      ...process.env,
      DATABASE_URL: POSTGRES_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`),
      DEV_DATA_DIR: dataDirectory,
      DEV_SEED: 'false',
      HTTP_ADDR: FREE_ADDRESS,
      LMTP_ADDR: FREE_ADDRESS,
      DEV_ADDR: FREE_ADDRESS,
      CONSOLE_ADDR: FREE_ADDRESS,
      ...settings,
    },
  })
  const exit = once(child, 'close')
  const response = await fetch(`${await waitForControlUrl(child)}/addresses`)
  return {
    ...(await response.json()),
    stop: async () => {
      child.kill('SIGKILL')
      await exit
      await rm(dataDirectory, { force: true, recursive: true })
      await runProgram('psql', ['-c', `DROP DATABASE ${databaseName} WITH (FORCE)`, POSTGRES_URL])
    },
  }
}
