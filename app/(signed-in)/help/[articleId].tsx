export { HelpArticleContainer as default } from '@/features/support/HelpArticleContainer'
