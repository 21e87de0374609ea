export { BillsContainer as default } from '@/features/bills/BillsContainer'
