import { DEFAULT_LOCALE } from '@cadran/common/i18n/translator.js';
import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session.js';

export const THEME_CHOICES = ['system', 'light', 'dark'];

export const preferences = createSlice({
  name: 'preferences',
  // A member's language is kept on the server, for errors and e-mails. `languageUnsent` is a choice on its way.
  initialState: { theme: 'system', language: DEFAULT_LOCALE, languageUnsent: false, reminders: true },
  reducers: {
    preferencesRestored: (state, { payload }) => ({ ...state, ...payload }),
    themeChosen: (state, { payload }) => ({ ...state, theme: payload }),
    remindersChosen: (state, { payload }) => ({ ...state, reminders: payload }),
    languageChosen: (state, { payload }) => ({ ...state, language: payload, languageUnsent: true }),
    serverHasLanguage: (state, { payload }) =>
      state.languageUnsent && state.language !== payload
        ? state
        : { ...state, language: payload, languageUnsent: false },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => ({
      ...state,
      languageUnsent: false,
      // Whoever signs in next starts with reminders on.
      reminders: state.reminders || !payload.expired,
    })),
});

export const { preferencesRestored, themeChosen, remindersChosen, languageChosen, serverHasLanguage } =
  preferences.actions;
