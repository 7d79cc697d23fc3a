import {useTranslation} from 'react-i18next';

import {getDirection, type Language, parseLanguage} from '../../../domain/text/language';
import type {Direction} from '../ports/layoutDirection';

export const useLanguage = (): Language => parseLanguage(useTranslation().i18n.language) ?? 'en';

export const useDirection = (): Direction => getDirection(useLanguage());
