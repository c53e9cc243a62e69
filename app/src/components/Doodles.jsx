import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {colors} from '../theme';

// Each shape is drawn in a 24-unit box.
const SHAPES = {
  glass: 'M4 4h16l-8 9zM12 13v7M8 20h8M15 4l2-3',
  heart: 'M12 20C3 14 2 9 5 6c2-2 5-1 7 2 2-3 5-4 7-2 3 3 2 8-7 14z',
  note: 'M9 17V6l10-2v11M9 17a2.5 2.5 0 1 1-.1-.7M19 15a2.5 2.5 0 1 1-.1-.7M9 9l10-2',
  star: 'M12 3l2.6 6 6.4 .6-4.9 4.3 1.5 6.3L12 17l-5.6 3.2 1.5-6.3L3 9.6 9.4 9z',
  moon: 'M19 15A8 8 0 1 1 10 4a7 7 0 0 0 9 11z',
  balloon:
    'M12 2c4 0 6 3 6 6 0 4-4 7-6 7s-6-3-6-7c0-3 2-6 6-6zM12 15c-2 3 2 4 0 8',
  ticket:
    'M3 7h18v3a2 2 0 0 0 0 4v3H3v-3a2 2 0 0 0 0-4zM15 7v2M15 11v2M15 15v2',
  bubble: 'M12 4c5 0 9 3 9 7s-4 7-9 7H9l-4 3 1-5c-2-1-3-3-3-5 0-4 4-7 9-7z',
  spark: 'M12 3c1 6 3 8 9 9-6 1-8 3-9 9-1-6-3-8-9-9 6-1 8-3 9-9z',
};

const PLACEMENTS = [
  ['glass', 8, 8, -14],
  ['star', 58, 14, 12],
  ['ticket', 108, 6, -24],
  ['moon', 156, 16, 8],
  ['heart', 30, 54, 14],
  ['note', 82, 58, -8],
  ['balloon', 134, 54, 16],
  ['spark', 172, 66, 0],
  ['bubble', 6, 102, -10],
  ['moon', 56, 108, -20],
  ['glass', 106, 104, 18],
  ['heart', 154, 112, -16],
  ['ticket', 28, 154, 20],
  ['spark', 76, 160, 10],
  ['bubble', 122, 154, 12],
  ['note', 168, 162, 10],
];

/** Fills its parent with the faint party pattern. */
export default function Doodles() {
  const id = `doodles${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            width={200}
            height={196}
            patternUnits="userSpaceOnUse">
            {PLACEMENTS.map(([shape, x, y, degrees]) => (
              <Path
                key={`${x},${y}`}
                d={SHAPES[shape]}
                transform={`translate(${x} ${y}) rotate(${degrees} 12 12)`}
                fill="none"
                stroke={colors.doodle}
                strokeWidth={1.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});
