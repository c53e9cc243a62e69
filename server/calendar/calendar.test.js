import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);

test("only a ticket has a calendar file, in which the host's text stays text and the code is absent", async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host, {
    title: '와인, 그리고; 밤',
    startsAt: '2027-03-05T19:30:00+09:00',
    address: '예시로 12\r\nEND:VEVENT\rSUMMARY:가짜',
  });
  const {id} = await server.apply(guest, event);
  const path = `/applications/${id}/calendar.ics`;
  assert.deepEqual(verdict(await guest.send('GET', path)), [
    409,
    'not_approved',
  ]);

  await host.post(`/host/applications/${id}/approve`);
  const {headers, body} = await guest.send('GET', path);
  const unfolded = body.replaceAll('\r\n ', '');
  assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
  assert.deepEqual(
    unfolded.match(/^(UID|DTSTART|DTEND|SUMMARY|LOCATION|END):.*/gm),
    [
      `UID:${id}`,
      'DTSTART:20270305T103000Z',
      'DTEND:20270305T133000Z',
      'SUMMARY:와인\\, 그리고\\; 밤',
      'LOCATION:예시로 12\\nEND:VEVENT\\nSUMMARY:가짜',
      'END:VEVENT',
      'END:VCALENDAR',
    ],
  );
  const {checkInCode} = await guest.get(`/applications/${id}`);
  assert.ok(!unfolded.includes(checkInCode));
});
