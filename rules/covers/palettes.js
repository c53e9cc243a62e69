/* eslint-disable no-restricted-syntax -- The server draws covers too, and cannot import the app's theme. */

const palette = inks => {
  const [top, bottom, shade, glow] = inks.split(' ');
  return {top, bottom, shade, glow, light: '#FFFBF5'};
};

/** The sky from top to bottom, the silhouettes, and what shines. */
export const PALETTES = {
  solo_party: [
    '#5F5BE8 #F06BAE #2B1B57 #FFD873',
    '#1F3FB0 #3CC6DC #12205A #FFE27A',
    '#8E2BC2 #FF8267 #3A1252 #FFE08A',
    '#262470 #A063F0 #17143F #7DF0E0',
    '#D92F7C #FFAE5E #4E1444 #FFF0A0',
  ].map(palette),
  rotation_date: [
    '#FA819F #8B6FE8 #33245F #FFE9A8',
    '#FF9E6B #E24F84 #4F1D45 #FFF0B3',
    '#58A6E8 #B58AEA #27306B #FFDCE6',
    '#2FA79B #E9C27A #1B4547 #FFF3C2',
    '#B23A62 #F29680 #421733 #FFE3A1',
  ].map(palette),
  solo_bar: [
    '#0F8080 #1E2F58 #111B36 #FFCB5C',
    '#8A2750 #2E1A47 #1A0F2B #FFB070',
    '#2F4FC0 #1C1C4D #10112E #FF8FB5',
    '#B3602A #43202F #24121C #FFD878',
    '#6238B0 #182B55 #101833 #7FE8CE',
  ].map(palette),
  guesthouse: [
    '#FF9A5C #E8527C #35264F #FFE49A',
    '#3D8FDB #F7A58B #1D3557 #FFF0B8',
    '#5F4BC4 #FA8478 #2A1F52 #FFDD8F',
    '#179FA8 #EDBB68 #16434F #FFF4C7',
    '#273A80 #D56FA3 #171E45 #FFE2B0',
  ].map(palette),
};
