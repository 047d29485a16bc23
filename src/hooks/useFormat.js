import { lruMemoize } from '@reduxjs/toolkit';
import { formatsFor } from '../i18n/formats.js';
import { useMe } from './useMe.js';
import { useLanguage } from './useT.js';

// Every row of a list asks, and number formats are slow to make.
const shared = lruMemoize(formatsFor);

export const useFormat = () => shared(useLanguage(), useMe().workspace);
