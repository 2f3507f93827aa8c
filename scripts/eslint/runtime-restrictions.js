// APIs that work in Node and in the browser preview, but fail or leak data on a phone.

const NETWORK_MESSAGE = 'The app makes no network requests; only the store SDK does.';
const PUSH_MESSAGE = 'Push tokens and topics contact a server; notifications are local only.';
const DOM_MESSAGE = 'React Native has no DOM.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const PREVIEW_MESSAGE = 'Release code has no development or web branch; inject a stand-in instead.';
const TIME_ZONE_MESSAGE =
  "Hermes's Date keeps the old time zone after travel; use Date.UTC and the UTC methods.";
const CLOCK_MESSAGE = 'Read the current time from the clock service.';

const NETWORK_GLOBALS = ['EventSource', 'WebSocket', 'XMLHttpRequest', 'fetch'];

// Includes the members of `window` that type-check when a local variable is missing, such as `name`.
const DOM_GLOBALS = [
  ...['document', 'history', 'location', 'navigator', 'screen', 'self', 'window'],
  ...['crypto', 'indexedDB', 'localStorage', 'sessionStorage'],
  ...['DOMParser', 'HTMLElement', 'Image', 'ResizeObserver', 'Text', 'Worker'],
  ...['addEventListener', 'alert', 'confirm', 'getComputedStyle', 'matchMedia', 'prompt'],
  ...['close', 'event', 'length', 'name', 'open', 'origin', 'parent', 'status', 'top'],
];

const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

const RESTRICTED_GLOBALS = [
  ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
  ...DOM_GLOBALS.map((name) => ({ name, message: DOM_MESSAGE })),
  { name: '__DEV__', message: PREVIEW_MESSAGE },
];

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  { selector: 'ImportDeclaration[source.value="expo/fetch"]', message: NETWORK_MESSAGE },
  {
    selector: 'Identifier[name=/^((download(File)?|upload)Async|(create)?(Download|Upload)Task)$/]',
    message: NETWORK_MESSAGE,
  },
  { selector: 'Identifier[name=/PushToken|^subscribeToTopicAsync$/]', message: PUSH_MESSAGE },
  {
    selector: ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
    message: PREVIEW_MESSAGE,
  },
  {
    selector: 'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    message: PREVIEW_MESSAGE,
  },
  {
    selector:
      'CallExpression[callee.property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds|Milliseconds|TimezoneOffset)$/]',
    message: TIME_ZONE_MESSAGE,
  },
  {
    selector: 'CallExpression[callee.property.name=/^to(Locale)?(Date|Time)String$/]',
    message: TIME_ZONE_MESSAGE,
  },
  { selector: 'NewExpression[callee.name="Date"][arguments.length>1]', message: TIME_ZONE_MESSAGE },
];

const CURRENT_TIME_SYNTAX = [
  'MemberExpression[object.name=/^(Date|DateTime|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="Date"]',
  'CallExpression[callee.object.name="DateTime"][callee.property.name=/^(local|utc)$/][arguments.length=0]',
].map((selector) => ({ selector, message: CLOCK_MESSAGE }));

module.exports = [
  {
    files: ['index.tsx', 'src/**', 'modules/**'],
    rules: {
      'no-restricted-globals': ['error', { globals: RESTRICTED_GLOBALS, checkGlobalObject: true }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...CURRENT_TIME_SYNTAX],
    },
  },
  {
    files: ['src/native/*clock*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
];
