import { randomInt, randomUUID } from 'node:crypto'

import { createTransport, type SendMailOptions } from 'nodemailer'

import { type SignIn, verifyCarrierToken } from '@/api/generated'
import { type Client, createClient } from '@/api/generated/client'

import { type ServerProcess, startServerProcess } from './server-process'

export interface TestUser extends SignIn {
  phone: string
  homeAddress: string
  /** Pass to an SDK function to act as this user on another device. */
  client: Client
}

/** The carrier stand-in treats the numbers that start with 138 as its customers. */
export function createPhoneNumber({ isCarrierCustomer = false } = {}) {
  return `+86${isCarrierCustomer ? 138 : 139}${randomInt(10_000_000, 100_000_000)}`
}

/** A dev server, and what the outside world can do to it. */
export class TestServer {
  private serverProcess?: ServerProcess

  async start(settings: Record<string, string> = {}) {
    this.serverProcess = await startServerProcess(settings)
  }

  async stop() {
    await this.serverProcess?.stop()
  }

  get addresses(): Omit<ServerProcess, 'stop'> {
    if (!this.serverProcess) throw new Error('TestServer.start has not finished')
    return this.serverProcess
  }

  async createUser(
    options: { isCarrierCustomer?: boolean; phone?: string } = {},
  ): Promise<TestUser> {
    const { phone = createPhoneNumber(options) } = options
    const client = createClient({ baseUrl: this.addresses.url, throwOnError: true })
    const body = { token: `dev-sim:${phone}:${randomUUID()}`, deviceName: 'Test device' }
    const { data } = await verifyCarrierToken({ client, body })
    client.setConfig({ auth: data.token })
    return { ...data, phone, homeAddress: data.user.homeAddress, client }
  }

  /** Delivers over LMTP, as the operator's MTA does. */
  async deliverMail(mail: SendMailOptions) {
    const [host, port] = this.addresses.lmtpAddress.split(':')
    const transport = createTransport({ host, port: Number(port), lmtp: true })
    await transport.sendMail({ from: 'Maya Chen <maya@harbour.example>', text: 'Hello', ...mail })
  }

  /** Returns the texts that were sent to `phone`, newest first. */
  async listTextMessages(phone: string): Promise<string[]> {
    const { items } = await this.callControl(`/sms?phone=${encodeURIComponent(phone)}`)
    return items.map(({ text }: { text: string }) => text)
  }

  async getSignInCode(phone: string) {
    const [text = ''] = await this.listTextMessages(phone)
    const code = /\b\d{6}\b/.exec(text)?.[0]
    if (!code) throw new Error(`no sign-in code was sent to ${phone}`)
    return code
  }

  async advanceClock(advanceSeconds: number) {
    await this.callControl('/clock', { advanceSeconds })
  }

  /** Calls a route of the control listener: a POST with `body`, and a GET without. */
  async callControl(route: string, body?: object) {
    const init = body && { method: 'POST', body: JSON.stringify(body) }
    const response = await fetch(this.addresses.controlUrl + route, init)
    const text = await response.text()
    if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`)
    return text ? JSON.parse(text) : undefined
  }
}
