declare module '*.wav' {
  /** Metro asset ID. */
  const asset: number;
  export default asset;
}
