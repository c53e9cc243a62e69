// A small file can claim a picture that fills the memory. These are upper bounds on what
// sharp's decoders were measured to hold, from the header alone.

// Decoders that stream still hold about this many rows while the picture is shrunk.
const ROWS_HELD = 2000;

const bytesPerPixel = ({channels, depth}) =>
  channels * (depth === 'uchar' ? 1 : 2);

const streamed = header =>
  header.width * Math.min(header.height, ROWS_HELD) * bytesPerPixel(header);

const whole = ({width, height}, bytesEach) => width * height * bytesEach;

// Not SVG, which is a document that can take any time to draw.
const COSTS = {
  // A progressive file keeps two bytes for each sample. sharp reports every kind of
  // subsampling as 4:2:0, so none is counted on.
  jpeg: header =>
    header.isProgressive
      ? whole(header, 2 * header.channels)
      : streamed(header),
  png: header =>
    streamed(header) +
    (header.isProgressive ? whole(header, bytesPerPixel(header)) : 0),
  webp: header => whole(header, 5),
  gif: header => streamed(header) + whole(header, 8),
  heif: header => whole(header, header.depth === 'uchar' ? 22 : 32),
};

export const isPhotoFormat = ({format}) => Object.hasOwn(COSTS, format);

export const decodingBytes = header => COSTS[header.format](header);
