export { NotFoundContainer as default } from '@/root/NotFoundContainer'
