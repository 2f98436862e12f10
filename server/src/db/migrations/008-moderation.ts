export const moderation = /* sql */ `select`;
