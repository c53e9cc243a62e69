import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {test} from 'node:test';
import sharp from 'sharp';
import {EVENT_TYPES} from '../fields.js';
import {coverOf, coverSvg} from './index.js';

const BUSINESS_IDS = Array.from({length: 60}, (_, index) =>
  createHash('md5').update(String(index)).digest('hex'),
);

test('each type has a scene of its own, which sharp can draw', async () => {
  const scenes = new Set();
  for (const type of EVENT_TYPES) {
    const event = {type, businessId: BUSINESS_IDS[0]};
    scenes.add(coverOf(event).paths[0].d);
    const svg = coverSvg(event, {width: 96, height: 112});
    const picture = sharp(Buffer.from(svg));
    assert.equal((await picture.stats()).isOpaque, true);
    const row = await picture
      .extract({left: 0, top: 72, width: 96, height: 1})
      .greyscale()
      .raw()
      .toBuffer();
    assert.ok(new Set(row).size > 4, `${type} shows more than its sky`);
  }
  assert.equal(scenes.size, EVENT_TYPES.length);
});

test('businesses are spread over five palettes of each type', () => {
  for (const type of EVENT_TYPES) {
    const skies = BUSINESS_IDS.map(businessId =>
      coverOf({type, businessId}).sky.join(),
    );
    assert.equal(new Set(skies).size, 5);
  }
});
