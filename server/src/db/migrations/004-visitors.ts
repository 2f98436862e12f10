export const visitors = /* sql */ `select`;
