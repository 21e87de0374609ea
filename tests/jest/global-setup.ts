export { buildDevServer as default } from '../support/server-process'
