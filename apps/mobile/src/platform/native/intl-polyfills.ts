// Hermes lacks `Intl.PluralRules` (intl-messageformat) and the `longOffset` time
// zone name (@date-fns/tz). Each polyfill leaves a complete `Intl` unchanged.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
