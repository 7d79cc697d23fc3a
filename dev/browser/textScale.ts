import {TAB_SETTINGS} from './tabSettings';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Imitates a phone's system text size by scaling the text rules in react-native-web's style sheet. */
export const setTextScale = (scale: number): void => {
  sessionStorage.setItem(TAB_SETTINGS.textScale, String(scale));
  document.documentElement.style.setProperty('--text-scale', String(scale));

  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  const styleRules = [...(sheet?.cssRules ?? [])].filter(rule => rule instanceof CSSStyleRule);
  for (const {style} of styleRules) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `calc(${value} * var(--text-scale))`);
      }
    }
  }
};
