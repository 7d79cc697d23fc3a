import axe from 'axe-core';
import {escapeRegExp, flattenObject} from 'es-toolkit';

import {LANGUAGE_NAMES} from '../../../domain/text/language';
import * as ar from '../../../src/features/localisation/ar';
import * as en from '../../../src/features/localisation/en';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const RAW_KEY =
  /^[a-z]+([A-Z][a-z]+)*([.:][a-zA-Z]\w*)+$|^[a-z]+([A-Z][a-z]{2,})+$|\{\{|undefined|\[object/;

// A language picker names each language in that language.
const ARABIC_TEXTS = new Set(Object.values(flattenObject({...ar, LANGUAGE_NAMES})));

/** Matches any English text of the app, with any values in its placeholders. */
const ENGLISH_PATTERNS = Object.values(flattenObject({...en}))
  .filter(text => !ARABIC_TEXTS.has(text) && /[a-z]{2}/i.test(text.replace(/\{\{\w+\}\}/g, '')))
  .map(
    text =>
      new RegExp(
        `^${text
          .split(/\{\{\w+\}\}/)
          .map(escapeRegExp)
          .join('.+')}$`,
      ),
  );

/** Collects the text and screen-reader labels of the screen or sheet in front. */
const listTexts = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('body *')]
      .filter(element => element.checkVisibility() && !element.closest('script'))
      .flatMap(element => [
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
        ...[...element.childNodes].filter(node => node instanceof Text).map(node => node.data),
      ])
      .filter(Boolean),
  );

/** `userTexts` is what people typed, which stays in their own language. */
export const listUntranslatedTexts = async (page, userTexts) =>
  (await listTexts(page))
    .flatMap(text => text.split(/[·\u2066-\u2069]/))
    .map(fragment => fragment.trim())
    .filter(fragment => !userTexts.includes(fragment))
    .filter(
      fragment =>
        RAW_KEY.test(fragment) || ENGLISH_PATTERNS.some(pattern => pattern.test(fragment)),
    );

/** Lists text that is not laid out right to left. Charts are exempt: their time runs left to right. */
export const listUnmirroredTexts = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter(element => element.checkVisibility() && !element.closest('[role="img"]'))
      .filter(element => getComputedStyle(element.parentElement).direction !== 'rtl')
      .map(element => element.textContent),
  );

/** Lists text that leaves the screen sideways or is clipped by an ancestor. */
export const listClippedTexts = page =>
  page.evaluate(() => {
    const TOLERANCE_PX = 2;

    const isClipped = element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const {left, right} = range.getBoundingClientRect();
      const {top, bottom} = element.getBoundingClientRect();

      let isInScroller = false;
      for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
        const {overflowX, overflowY} = getComputedStyle(ancestor);
        const box = ancestor.getBoundingClientRect();
        if (overflowX === 'auto') {
          return false;
        }
        isInScroller ||= overflowY === 'auto';
        const overflowsWidth = left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX;
        const overflowsHeight = top < box.top - TOLERANCE_PX || bottom > box.bottom + TOLERANCE_PX;
        if (
          (overflowX !== 'visible' && overflowsWidth) ||
          (overflowY !== 'visible' && overflowsHeight && !isInScroller)
        ) {
          return true;
        }
      }
      return false;
    };

    // A trailing space may hang past a line's end, so it is excluded from the measurement.
    const style = Object.assign(document.createElement('style'), {
      textContent: '[dir="auto"] {white-space: pre-line !important}',
    });
    document.head.append(style);
    const clipped = [...document.querySelectorAll('div[dir="auto"], [role="heading"]')]
      .filter(element => element.textContent && element.checkVisibility({opacityProperty: true}))
      .filter(isClipped)
      .map(element => element.textContent);
    style.remove();
    return clipped;
  });

export const listAxeViolations = async page => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    {runOnly: WCAG_TAGS, resultTypes: ['violations']},
  );
  return violations.map(
    ({id, nodes}) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
  );
};
