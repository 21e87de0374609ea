import { QueryClientProvider } from '@tanstack/react-query'
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'

import { queryClient } from '@/api/query-client'
import { type DeviceServices, ServicesContext } from '@/device/services'
import { startRuntime } from '@/session/session-lifecycle'

export interface AppSettings {
  services: DeviceServices
  apiUrl: string
}

/** Renders `children` once the stored session is restored, so that a deep link is not redirected. */
export function AppRuntime({
  services,
  apiUrl,
  children,
}: PropsWithChildren<AppSettings>): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false)

  useEffect(() => {
    const start = startRuntime(services, apiUrl)
    void start.finally(() => setIsStarted(true))
    return () => void start.then((stopRuntime) => stopRuntime())
  }, [services, apiUrl])

  if (!isStarted) return null
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  )
}
