/* global atob */
import {Platform} from 'react-native';

const BROWSER_SCALE = 4;

// A phone draws at its screen's density. A browser would draw one pixel to the point.
function sizeOf({props: {width, height}}) {
  return Platform.select({
    web: {width: width * BROWSER_SCALE, height: height * BROWSER_SCALE},
  });
}

/** The bytes of a mounted <Svg> as a PNG. Needs no network. */
export async function pngOf(svg) {
  const base64 = await new Promise(resolve =>
    svg.toDataURL(resolve, sizeOf(svg)),
  );
  return Uint8Array.from(atob(base64), each => each.charCodeAt(0)).buffer;
}
