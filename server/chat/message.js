import {
  flag,
  id,
  instant,
  integer,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {isoTextOf} from '../db/json.js';

export const messageSchema = shape({
  id,
  roomId: id,
  seq: integer,
  senderId: id,
  senderNickname: orNull(string),
  fromStaff: flag,
  clientId: string,
  text: string,
  sentAt: instant,
  removed: flag,
});

/** The row `m` as a Message. The nickname is looked up, so deletion leaves none behind. */
export const MESSAGE_JSON = `json_build_object(
  'id', m.id,
  'roomId', m.room_id,
  'seq', m.seq,
  'senderId', m.sender_id,
  'senderNickname', (select nickname from users where id = m.sender_id),
  'fromStaff', m.from_staff,
  'clientId', m.client_id,
  'text', case when m.removed then '' else m.text end,
  'sentAt', ${isoTextOf('m.sent_at')},
  'removed', m.removed)`;
