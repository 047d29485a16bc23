import { useSelector } from 'react-redux';
import { translators } from '../i18n/index.js';

export const useLanguage = () => useSelector((state) => state.preferences.language);
export const useT = () => translators[useLanguage()];
