// node resizeProgram.js upload fullFile fullSidePx listFile listSidePx
// A program of its own, because the allocator keeps much of what a decoder frees, and
// because a decoder that crashes or never ends must not take the server with it.
import sharp from 'sharp';

const [upload, fullFile, fullSidePx, listFile, listSidePx] =
  process.argv.slice(2);

// sharp writes no metadata unless asked, so the place and the camera are left behind.
const resize = (from, to, sidePx) =>
  sharp(from, {autoOrient: true, failOn: 'error'})
    .resize(sidePx, sidePx, {fit: 'inside', withoutEnlargement: true})
    .webp()
    .toFile(to);

sharp.cache(false);
await resize(upload, fullFile, Number(fullSidePx));
await resize(fullFile, listFile, Number(listSidePx));
