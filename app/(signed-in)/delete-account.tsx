export { DeleteAccountContainer as default } from '@/features/account-data/DeleteAccountContainer'
