export const meetups = /* sql */ `select`;
