export { NotesTabContainer as default } from '@/features/notes/NotesTabContainer'
