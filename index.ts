import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { parseApiUrl } from '@/api/api-url'
import { nativeServices } from '@/device/native/services'
import { defineBackgroundBackup } from '@/features/backup/background-backup'
import { DialpostApp } from '@/root/DialpostApp'

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL)

defineBackgroundBackup(nativeServices, apiUrl)
registerRootComponent(() => createElement(DialpostApp, { services: nativeServices, apiUrl }))
