// Hermes lacks Intl.PluralRules (i18next) and crypto.getRandomValues (uuid).
import 'intl-pluralrules';
import 'react-native-get-random-values';
