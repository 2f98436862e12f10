export const pulse = /* sql */ `select`;
