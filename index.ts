import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { parseApiUrl } from '@/api/api-url'
import { nativeServices } from '@/device/native/services'
import { DialpostApp } from '@/root/DialpostApp'

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL)

registerRootComponent(() => createElement(DialpostApp, { services: nativeServices, apiUrl }))
