// Writing a page's Korean text as JSON costs ten times as much as finding it. So each half
// of an item goes through its schema once, and is kept until the event changes.
import {shape} from '../../rules/fields.js';
import {read} from '../http/route.js';
import {eventPageSchema, ownSchema, sharedSchema} from './schema.js';

const {items, nextCursor, ...extras} = eventPageSchema.properties;
const SCHEMAS = [shape({nextCursor}, extras), ownSchema, sharedSchema];
const [COMMA, END] = [',', ']}'].map(text => Buffer.from(text));

const written = new WeakMap();
// Not Buffer.from, whose results share slabs that one long-lived event would keep whole.
const encoder = new TextEncoder();

const keep = (half, json) => written.set(half, encoder.encode(json)).get(half);

/** As `read`, for an answer of eventPageSchema whose items are `{shared, own}`. */
export const readEventPage = answer => async (request, reply) => {
  const page = await read(answer)(request);
  const [writePage, writeOwn, writeShared] = SCHEMAS.map(schema =>
    reply.compileSerializationSchema(schema),
  );
  const parts = [Buffer.from(`${writePage(page).slice(0, -1)},"items":[`)];
  page.items.forEach(({shared, own}, at) => {
    if (at > 0) {
      parts.push(COMMA);
    }
    parts.push(
      written.get(own) ?? keep(own, `${writeOwn(own).slice(0, -1)},`),
      written.get(shared) ?? keep(shared, writeShared(shared).slice(1)),
    );
  });
  reply.type('application/json; charset=utf-8');
  return Buffer.concat([...parts, END]);
};
