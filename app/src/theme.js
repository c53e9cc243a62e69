export const colors = {
  brand: '#2C3D5B',
  brandDeep: '#1B2740',
  ink: '#1E2B4F',
  muted: '#5A6478',
  white: '#FFFFFF',
  black: '#000000',
  page: '#F8FAFC',
  desk: '#DFE4EC',
  input: '#F4F6FA',
  pill: '#F4F4F4',
  border: '#E5EAF2',
  outline: '#8590A5',
  accent: '#E7F0FF',
  blush: '#FFE6EC',
  unread: '#EAF2FF',
  navyRow: '#41547A',
  navyMuted: '#D5DCEA',
  navyDanger: '#FFC9C9',
  navySuccess: '#B9F0BD',
  navyWarning: '#FFD9A0',
  glass: 'rgba(255, 255, 255, 0.14)',
  doodle: 'rgba(255, 255, 255, 0.13)',
  pageClear: 'rgba(248, 250, 252, 0)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shade: 'rgba(27, 39, 64, 0.6)',
  shadeClear: 'rgba(27, 39, 64, 0)',
  clear: 'transparent',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#8A3B00',
  warningTint: '#FFF3E0',
  amber: '#FFB300',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  place: '#DD352E',
  date: '#8B6FE8',
  time: '#FF5876',
  flame: '#E65100',
  star: '#FFB800',
};

/** Text and tint of everything that tells a state: pills, notices, dialog discs. */
export const tones = {
  neutral: {text: colors.muted, tint: colors.pill},
  info: {text: colors.brand, tint: colors.accent},
  success: {text: colors.success, tint: colors.successTint},
  warning: {text: colors.warning, tint: colors.warningTint},
  danger: {text: colors.danger, tint: colors.dangerTint},
};

/** What a component draws with, by the surface it sits on. */
export const palettes = {
  light: {
    isNavy: false,
    ink: colors.ink,
    muted: colors.muted,
    brand: colors.brand,
    onBrand: colors.white,
    danger: colors.danger,
    success: colors.success,
    warning: colors.warning,
    ground: colors.page,
    row: colors.white,
    input: colors.input,
    soft: colors.pill,
    border: colors.border,
    outline: colors.outline,
  },
  navy: {
    isNavy: true,
    ink: colors.white,
    muted: colors.navyMuted,
    brand: colors.white,
    onBrand: colors.brand,
    danger: colors.navyDanger,
    success: colors.navySuccess,
    warning: colors.navyWarning,
    ground: colors.brand,
    row: colors.navyRow,
    input: colors.navyRow,
    soft: colors.navyRow,
    border: colors.navyRow,
    outline: colors.navyMuted,
  },
};

export const space = {xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32};

export const radius = {
  row: 12,
  card: 20,
  pill: 22,
  panel: 32,
  header: 35,
  round: 999,
};

// Line heights are generous because Hangul's last consonant clips otherwise.
export const type = {
  screen: {fontSize: 24, lineHeight: 34, fontWeight: '700'},
  card: {fontSize: 21, lineHeight: 30, fontWeight: '700'},
  bar: {fontSize: 18, lineHeight: 26, fontWeight: '700'},
  section: {fontSize: 16, lineHeight: 24, fontWeight: '700'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 18},
  pill: {fontSize: 11, lineHeight: 16, fontWeight: '600'},
};

/** Bars that stay on screen grow only this much with the system's text size, to leave room for the page. */
export const BAR_FONT_SCALE = 1.4;

export const size = {
  touch: 44,
  column: 460,
  tabBar: 64,
  overlap: 90,
  pictureOverlap: 40,
};

export const shadow = {
  card: {boxShadow: '0 2px 8px rgba(30, 43, 79, 0.08)'},
  float: {boxShadow: '0 6px 18px rgba(30, 43, 79, 0.22)'},
};

export const eventTypeLooks = {
  solo_party: {icon: 'sparkles', color: colors.date},
  rotation_date: {icon: 'swap-horizontal', color: colors.time},
  solo_bar: {icon: 'wine', color: colors.place},
  guesthouse: {icon: 'home', color: colors.flame},
};
