export { ViewerRouteContainer as default } from '@/features/viewer/ViewerRouteContainer'
