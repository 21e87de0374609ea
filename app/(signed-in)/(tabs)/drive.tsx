export { DriveTabContainer as default } from '@/features/drive/DriveTabContainer'
