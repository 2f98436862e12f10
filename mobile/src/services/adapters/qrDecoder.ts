/** A phone's camera has its own decoder. */
export function prepareQrDecoder(): void {}
