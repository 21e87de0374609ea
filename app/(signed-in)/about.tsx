export { AboutContainer as default } from '@/features/me/AboutContainer'
