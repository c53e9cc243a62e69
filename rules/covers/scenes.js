import {bottle, box, each, oval, person, sparkle} from './shapes.js';

// A scene is 240 by 126. A list's thumbnail shows only the middle 100, so the subject stands there.
// A layer is one path in one of the palette's inks, which keeps a scene to a few native views.
const fill = (ink, opacity, ...shapes) => ({ink, opacity, d: shapes.join('')});
const line = (ink, opacity, width, d) => ({ink, opacity, width, d});

const mirrorBall = [
  fill(
    'light',
    0.13,
    'M120 40L104 126H72zM120 40L168 126H136zM120 40L36 126H0V118z',
    'M120 40L240 118V126H204zM120 40L0 68V48zM120 40L240 48V68z',
  ),
  fill('light', 0.14, oval(120, 40, 29)),
  fill(
    'light',
    1,
    oval(120, 40, 21),
    box(119.4, 0, 1.2, 20),
    each(sparkle, '86 22 5, 156 56 4, 40 34 4, 204 26 5'),
  ),
  fill(
    'glow',
    0.9,
    'M120 30h8.7q1.3 5 1.3 10h-10zM110 40h10v10h-8.7q-1.3-5-1.3-10zM130 40h11q0 5.5-2.5 10h-9.8q1.3-5 1.3-10z',
    each(sparkle, '152 18 3.5, 82 58 3, 16 16 3, 226 52 3'),
    each(oval, '60 14 1.2, 62 50 1.5, 180 44 1.5, 176 10 1, 22 58 1.2'),
  ),
  line(
    'top',
    0.5,
    0.7,
    `${oval(120, 40, 10, 21)}M120 19v42M99 40h42M101.5 30h37M101.5 50h37`,
  ),
  fill(
    'shade',
    0.4,
    each(
      person,
      '8 92 6, 40 88 6, 72 91 6, 104 87 6, 137 88 6, 168 91 6, 200 87 6, 232 91 6',
    ),
  ),
  line(
    'shade',
    1,
    4.5,
    'M130 114q10-9 14-28M80 117q-8-8-9-23M192 115q9-8 11-22',
  ),
  fill(
    'shade',
    1,
    each(
      person,
      '22 104 7, 55 101 7, 89 103 7, 120 98 8, 153 104 7, 184 101 7, 219 104 7',
    ),
  ),
  fill('glow', 1, 'M139 73l14 3-7.5 6-1 4-1.2-.3.8-4z'),
];

const tableForTwo = [
  fill(
    'light',
    0.14,
    ...[14, 186].map(x => `M${x} 88V42a20 20 0 0 1 40 0V88z`),
    oval(120, 32, 19),
  ),
  line('light', 0.3, 0.8, 'M34 22v66M14 50h40M206 22v66M186 50h40'),
  fill('light', 0.22, 'M109 32h22l38 82H71z'),
  fill('shade', 0.4, box(0, 114, 240, 12)),
  fill(
    'glow',
    1,
    oval(120, 32, 4),
    'M120 67c-10-7-8-13-4-13q3 0 4 3 1-3 4-3c4 0 6 6-4 13z',
    each(sparkle, '86 30 3.5, 156 22 3, 44 38 2.5, 196 64 2.5'),
  ),
  fill(
    'shade',
    1,
    each(oval, '91 62 7.5, 83 56 4, 149 60 7.5'),
    'M80 100V84q0-12 10-12 7 0 9 10l2 13q7 1 7 7v18h-6v-17H83z',
    'M161 100l-3 3h-20v17h-6v-18q0-6 7-7l1-14q2-11 10-11 11 0 11 13z',
    ...[34, 206].map(
      x => `${box(x - 17, 96, 34, 2.5)}${box(x - 1, 96, 2, 22)}`,
    ),
  ),
  line('shade', 1, 2, 'M76 82v38m0-14h19v14M165 82v38m0-14h-19v14'),
  fill(
    'light',
    1,
    box(119.4, 0, 1.2, 21),
    'M107 32a13 12 0 0 1 26 0z',
    each(box, '100 87 40 3, 118.5 89 3 30, 112 118 16 2'),
    ...[106, 126].map(x => `M${x} 80h8v3q0 4-4 4t-4-4z`),
  ),
];

const cocktail = [
  fill('light', 0.1, oval(120, 58, 43)),
  fill(
    'light',
    0.2,
    each(box, '0 42 72 1.5, 168 42 72 1.5, 0 82 72 1.5, 168 82 72 1.5'),
    each(bottle, '12 42 26, 38 42 30, 51 42 22, 189 42 30, 215 42 23'),
    each(bottle, '228 42 28, 22 82 29, 62 82 27, 178 82 26, 204 82 30'),
    oval(120, 58, 32),
  ),
  fill(
    'glow',
    0.5,
    each(bottle, '25 42 22, 202 42 25, 36 82 23, 49 82 30, 191 82 22'),
  ),
  fill('shade', 1, box(0, 104, 240, 22)),
  fill(
    'light',
    0.3,
    'M92 38h56l-28 34z',
    box(0, 103, 240, 1.5),
    oval(120, 111, 22, 2),
  ),
  fill(
    'glow',
    1,
    'M100 46h40l-20 24z',
    each(sparkle, '88 22 4, 153 76 3.5, 132 16 2.5'),
  ),
  line('light', 1, 2, 'M92 38h56l-28 34zM120 72v30m-14 0h28M116 58l22-31'),
  fill('top', 1, oval(120, 52.5, 3.5)),
  fill('light', 0.9, each(oval, '110 31 1.5, 116 23 1, 106 19 1')),
];

const houseBySea = [
  fill('light', 0.18, oval(146, 74, 30)),
  fill('glow', 1, 'M129 84a20 20 0 1 1 34 0z'),
  fill(
    'shade',
    0.35,
    box(0, 84, 240, 42),
    'M184 84l16-14h12l20 14zM0 84V68q22-14 56 16z',
  ),
  line('glow', 0.8, 1.4, 'M131 88h30m-25 5h20m-14 5h8'),
  fill(
    'shade',
    1,
    'M0 100q70-10 124 3t116 3v20H0z',
    'M37 100q6-24 2-46h2q7 22 2 46z',
    'M40 55q-12-4-22 7 4-15 20-10-6-9-16-8 13-7 19 6 7-12 20-5-12 0-17 7 15-2 19 12-10-11-23-9z',
  ),
  fill('light', 1, 'M84 102V78l18-13 18 13v24z'),
  line('shade', 1, 4, 'M80 80l22-17 22 17'),
  fill('bottom', 1, each(box, '89 84 8 8, 103 84 10 18'), oval(102, 75, 2.5)),
  line('light', 0.6, 0.7, 'M0 10q120 44 240 0'),
  fill(
    'light',
    1,
    // Bulbs hang along the curve of the wire above.
    ...Array.from({length: 13}, (_, index) => {
      const along = (index + 1) / 14;
      return oval(240 * along, 12.5 + 88 * along * (1 - along), 2, 2.5);
    }),
    each(sparkle, '98 14 3, 148 12 2, 206 42 3'),
  ),
];

export const SCENES = {
  solo_party: mirrorBall,
  rotation_date: tableForTwo,
  solo_bar: cocktail,
  guesthouse: houseBySea,
};
