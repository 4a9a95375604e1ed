declare module '*.ttf' {
  /** On the web, Metro turns a font into its address. */
  const url: string;
  export default url;
}
