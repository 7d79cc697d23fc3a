import {flattenObject} from 'es-toolkit';

import * as ar from '../../src/features/localisation/ar';
import * as en from '../../src/features/localisation/en';
import * as fr from '../../src/features/localisation/fr';
import {findInSource} from '../support/sourceFiles';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const TEXTS = {en: flattenObject({...en}), fr: flattenObject({...fr}), ar: flattenObject({...ar})};

const listPlaceholders = text => (text.match(/\{\{(?!count\})\w+\}\}/g) ?? []).sort();

const listReasonCodes = () =>
  Object.values(en).flatMap(namespace => Object.keys(namespace.errors ?? {}));

test.each(['en', 'fr', 'ar'])('%s has every key, with each of its plural forms', language => {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = Object.keys(TEXTS.en).flatMap(key =>
    pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  expect(new Set(Object.keys(TEXTS[language]))).toEqual(new Set(expectedKeys));
});

test.each(['fr', 'ar'])('%s uses the same placeholders as English', language => {
  for (const [key, text] of Object.entries(TEXTS[language])) {
    const englishText = TEXTS.en[key.replace(PLURAL_SUFFIX, '_other')];
    expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(englishText)]);
  }
});

test('every reason code in the source has a translation', () => {
  const directories = ['domain', 'functions/src', 'src'];
  const usedCodes = [
    ...findInSource(directories, /new Refusal\(\s*'[\w-]+',\s*'(\w+)'/g),
    ...findInSource(['domain'], /\b(?:error|message): '(\w+)'/g),
  ];
  expect(listReasonCodes()).toEqual(expect.arrayContaining(usedCodes));
});

test('no reason code is translated in two namespaces', () => {
  const codes = listReasonCodes();
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
