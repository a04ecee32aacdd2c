// Hermes lacks `Intl.PluralRules`, which intl-messageformat needs.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
