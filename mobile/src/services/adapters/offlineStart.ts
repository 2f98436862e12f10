/** A phone app carries its own code, so there is nothing to prepare. */
export const prepareOfflineStart = (): void => undefined;
