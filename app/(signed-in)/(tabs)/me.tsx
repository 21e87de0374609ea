export { MeContainer as default } from '@/features/me/MeContainer'
