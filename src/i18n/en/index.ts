export { common } from './common'
