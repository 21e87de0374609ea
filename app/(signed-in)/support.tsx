export { ChatContainer as default } from '@/features/support/ChatContainer'
