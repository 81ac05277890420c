/** Has the shape of the errors that the native module and its adapters reject with. */
export function createCodedError(code: string): Error & { code: string } {
  return Object.assign(new Error(`Simulated failure with code "${code}"`), { code });
}
