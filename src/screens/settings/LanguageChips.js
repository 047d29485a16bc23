import { LOCALES } from '@cadran/common/i18n/translator.js';
import { useDispatch } from 'react-redux';
import { Chips } from '../../components/Chips.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { translators } from '../../i18n/index.js';
import { languageChosen } from '../../store/preferences.js';

// Each language is named in itself, for someone who can't read the present one.
const OPTIONS = LOCALES.map((value) => ({ value, label: translators[value]('common.languageName') }));

export function LanguageChips() {
  const t = useT();
  const dispatch = useDispatch();
  return (
    <Chips
      label={t('settings.language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => dispatch(languageChosen(language))}
    />
  );
}
