import {useTranslation} from 'react-i18next';

import {type Language, LANGUAGE_NAMES, LANGUAGES} from '../../../domain/text/language';
import {useChangeLanguage} from '../../features/localisation/languagePreference';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {buildOptions} from '../../shared/ui/option';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';

export const LANGUAGE_OPTIONS = buildOptions(LANGUAGES, language => LANGUAGE_NAMES[language]);

type LanguagePickerProps = {onChange?: (language: Language) => void};

export const LanguagePicker = ({onChange}: LanguagePickerProps) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();

  const handleChange = (chosen: Language) => {
    changeLanguage(chosen);
    onChange?.(chosen);
  };

  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={handleChange}
    />
  );
};
