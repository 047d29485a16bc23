import { StyleSheet } from 'react-native';
import { DefaultTheme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { sm: 8, md: 12, lg: 16, round: 999 };
export const MOTION = { quick: 100, calm: 250 };
export const TOUCH = 44;
export const PAGE_WIDTH = 800;
export const BOARD_WIDTH = 1200;
export const PANE_WIDTH = 300;

export const SHADOW = {
  low: '0 1px 3px rgba(0, 0, 0, 0.18)',
  raised: '0 6px 14px rgba(0, 0, 0, 0.28)',
};

// Each accent is [colour, tint, the lighter end of its gradient]. The colour passes 4.5:1 as text on the
// page, on a card and on its tint.
const LIGHT = {
  page: '#FEFEFE',
  bar: '#FFFFFF',
  card: '#F8F9FA',
  text: '#1A1A1A',
  divider: '#DADCE0',
  outline: '#85888B',
  onFill: '#FFFFFF',
  accents: {
    blue: ['#176EC5', '#E3F2FD', '#2488E5'],
    green: ['#2E7D32', '#E8F5E9', '#4CAF50'],
    orange: ['#A85500', '#FFF3E0', '#E07C12'],
    red: ['#C62828', '#FFEBEE', '#E53935'],
    grey: ['#5F6368', '#ECEEF0', '#80868B'],
  },
};

const DARK = {
  page: '#121212',
  bar: '#1A1A1A',
  card: '#2D2D2D',
  text: '#E8E8E8',
  divider: '#5F5F5F',
  outline: '#7C7C7C',
  onFill: '#121212',
  accents: {
    blue: ['#90CAF9', '#0D3C6E', '#BBDEFB'],
    green: ['#81C784', '#173D1A', '#B5E0B7'],
    orange: ['#FFB74D', '#4D2A00', '#FFD699'],
    red: ['#F2827F', '#521414', '#F8B4B2'],
    grey: ['#C4C4C4', '#3F3F3F', '#E0E0E0'],
  },
};

// A browser draws a style from a sheet much faster than one that is written in place.
const toneOf = ([color, tint, light], onFill) => ({
  ...{ color, tint, light, onFill },
  ...StyleSheet.create({ ink: { color }, wash: { backgroundColor: tint } }),
});

function paperTheme(palette, inverse) {
  const { page, bar, card, text, divider, outline, onFill, accents } = palette;
  const tones = Object.fromEntries(
    Object.entries(accents).map(([name, accent]) => [name, toneOf(accent, onFill)]),
  );
  const role = (name, Name, { color, tint }) => ({
    [name]: color,
    [`on${Name}`]: onFill,
    [`${name}Container`]: tint,
    [`on${Name}Container`]: color,
  });

  return {
    ...DefaultTheme,
    ...(palette === DARK && { dark: true, mode: 'adaptive' }),
    ...StyleSheet.create({ ink: { color: text }, card: { backgroundColor: card } }),
    tones,
    colors: {
      ...role('primary', 'Primary', tones.blue),
      ...role('secondary', 'Secondary', tones.green),
      ...role('tertiary', 'Tertiary', tones.orange),
      ...role('error', 'Error', tones.red),
      background: page,
      onBackground: text,
      surface: bar,
      onSurface: text,
      surfaceVariant: card,
      onSurfaceVariant: tones.grey.color,
      surfaceDisabled: `${text}1F`,
      onSurfaceDisabled: `${text}61`,
      outline,
      outlineVariant: divider,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accents.blue[0],
      shadow: '#000000',
      scrim: '#000000',
      backdrop: '#00000099',
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const THEMES = {
  light: paperTheme(LIGHT, DARK),
  dark: paperTheme(DARK, LIGHT),
};
