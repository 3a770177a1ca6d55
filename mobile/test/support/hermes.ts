// Node has these and Hermes does not, so code that leans on one fails here as it would on a phone.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');
