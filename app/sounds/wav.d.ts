declare module '*.wav' {
  /** The bundler's id for the file. */
  const assetId: number;
  export default assetId;
}
