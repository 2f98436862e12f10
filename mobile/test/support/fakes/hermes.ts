/** Takes away what Node has and a phone's engine may lack, so that using it fails here first, libraries included. */
const NOT_ON_A_PHONE = [
  [globalThis, 'crypto'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [String.prototype, 'isWellFormed toWellFormed'],
  [
    Intl,
    'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
];

for (const [owner, names] of NOT_ON_A_PHONE) for (const name of names.split(' ')) delete owner[name];
