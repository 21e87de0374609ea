/** In the browser, Metro turns an imported audio file into its URL. */
declare module '*.wav' {
  const url: string
  export default url
}
