export { FeedbackContainer as default } from '@/features/support/FeedbackContainer'
