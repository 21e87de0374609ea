export { DevicesContainer as default } from '@/features/devices/DevicesContainer'
