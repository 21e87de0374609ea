export { common } from './common'
export { app } from './app'
export { signIn } from './sign-in'
