export { HelpContainer as default } from '@/features/support/HelpContainer'
