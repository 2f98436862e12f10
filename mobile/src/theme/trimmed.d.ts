/** What scripts/trimFonts.mjs writes, so that types can be checked before it has run. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*/trimmed/Ionicons.json' {
  const codePoints: Record<import('./icons').IconName, number>;
  export default codePoints;
}
