import {memo, useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {
  COVER_FRAME,
  COVER_SIZE,
  coverOf,
} from '../../../../rules/covers/index.js';

/** Fills its parent with a type's drawing, in a business's colours. */
function Scene({type, businessId}) {
  // Browsers do not paint a gradient that is defined on a hidden screen, so none is shared.
  const skyId = `sky${useId().replace(/\W/g, '')}`;
  const {sky, paths} = coverOf({type, businessId});
  return (
    <Svg width="100%" height="100%" {...COVER_FRAME}>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="1" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect {...COVER_SIZE} fill={`url(#${skyId})`} />
      {paths.map((path, index) => (
        <Path
          key={index}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...path}
        />
      ))}
    </Svg>
  );
}

export default memo(Scene);
