declare module '*.css';

declare module '*.png' {
  /** Metro asset ID. */
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
