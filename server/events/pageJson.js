// Writing a page's Korean text as JSON costs more than finding it. So the half of each
// event that all viewers share goes through its schema once, and is kept with the event.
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
  page.items.forEach(({shared, own}, at) => {
    if (!sharedJson.has(shared)) {
      sharedJson.set(shared, encoder.encode(writeShared(shared).slice(1)));
    }
    const opening = `${at > 0 ? ',' : ''}${writeOwn(own).slice(0, -1)},`;
    parts.push(Buffer.from(opening), sharedJson.get(shared));
  });
  reply.type('application/json; charset=utf-8');
  return Buffer.concat([...parts, END]);
};
