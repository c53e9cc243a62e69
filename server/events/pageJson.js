// Writing a page's Korean text as JSON costs ten times as much as finding it. So each half
// of an item goes through its schema once, and is kept until the event changes.
import {shape} from '../../rules/fields.js';
import {read} from '../http/route.js';
import {eventPageSchema, ownSchema, sharedSchema} from './schema.js';

const {items, nextCursor, ...extras} = eventPageSchema.properties;
const SCHEMAS = [shape({nextCursor}, extras), ownSchema, sharedSchema];
const END = Buffer.from(']}');

const sharedJson = new WeakMap();
// Not Buffer.from, whose results share slabs that one long-lived event would keep whole.
const encoder = new TextEncoder();

/** As `read`, for an answer of eventPageSchema whose items are `{shared, own}`. */
export const readEventPage = answer => async (request, reply) => {
  const page = await read(answer)(request);
  const [writePage, writeOwn, writeShared] = SCHEMAS.map(schema =>
    reply.compileSerializationSchema(schema),
  );
  const parts = [Buffer.from(`${writePage(page).slice(0, -1)},"items":[`)];
  page.items.forEach((item, at) => {
    const {shared, own} = item;
    if (!item.json) {
      if (!sharedJson.has(shared)) {
        sharedJson.set(shared, encoder.encode(writeShared(shared).slice(1)));
      }
      const opening = encoder.encode(`,${writeOwn(own).slice(0, -1)},`);
      item.json = {opening, rest: sharedJson.get(shared)};
    }
    const {opening, rest} = item.json;
    parts.push(at === 0 ? opening.subarray(1) : opening, rest);
  });
  parts.push(END);
  reply.type('application/json; charset=utf-8');
  return Buffer.concat(parts);
};
