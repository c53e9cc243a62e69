import {Platform, StyleSheet, View} from 'react-native';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {colors, radius, space, type} from '../../theme';
import {formatSchedule} from '../../utils/format';
import Qr from './Qr';

const WIDTH = 288;
const QR_SIZE = 240;
const TEXT_WIDTH = WIDTH - 2 * space.sm;
const FONT = Platform.select({web: 'sans-serif'});

// SVG cannot wrap or measure text, so each character's width is a generous guess.
const emsOf = text =>
  [...text].reduce((ems, each) => ems + (/[ -?a-z]/.test(each) ? 0.58 : 1), 0);

function wrap(text, fontSize) {
  const fits = words => emsOf(words) * fontSize <= TEXT_WIDTH;
  const pieces = text
    .replace(/\s+/g, ' ')
    .split(/(?= )/)
    .flatMap(word => (fits(word) ? word : [...word]));
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines.push(lines.pop() + piece);
    else lines.push(piece.trim());
  }
  return lines;
}

function layOut(paragraphs, top, fill) {
  let bottom = top;
  const lines = paragraphs
    .filter(([, text]) => text)
    .flatMap(([variant, text]) => {
      const {lineHeight, ...font} = type[variant];
      return wrap(text, font.fontSize).map(line => {
        bottom += lineHeight;
        return (
          <Text
            key={bottom}
            x={WIDTH / 2}
            y={bottom - lineHeight / 4}
            textAnchor="middle"
            fontFamily={FONT}
            fill={fill}
            {...font}>
            {line}
          </Text>
        );
      });
    });
  return {lines, bottom: bottom + space.md};
}

/** An event, a QR and `[type variant, text]` paragraphs, as one drawing whose `ref` suits `pngOf`. */
export default function Poster({ref, event, qr, below}) {
  const above = [
    ['bar', event.title],
    ['body', formatSchedule(event.startsAt, event.endsAt)],
  ];
  const head = layOut(above, space.md, colors.white);
  const foot = layOut(below, head.bottom + QR_SIZE, colors.ink);
  const label = [...above, ...below]
    .map(([, text]) => text)
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg ref={ref} width={WIDTH} height={foot.bottom}>
        <Rect width={WIDTH} height={foot.bottom} fill={colors.white} />
        <Rect width={WIDTH} height={head.bottom} fill={colors.brand} />
        {head.lines}
        <G transform={`translate(${(WIDTH - QR_SIZE) / 2} ${head.bottom})`}>
          <Qr value={qr} size={QR_SIZE} />
        </G>
        {foot.lines}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
