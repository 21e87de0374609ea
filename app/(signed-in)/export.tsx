export { ExportContainer as default } from '@/features/account-data/ExportContainer'
