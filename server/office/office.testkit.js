// Uses the back office as a browser would: cookies, forms as the pages draw them, redirects.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {TOTP} from 'otpauth';
import {addOperator} from './operators.js';

export const PASSWORD = 'correct horse battery';

export const SELLER = {
  name: '별빛 라운지',
  region: 'seoul',
  legalName: '별빛 (가상)',
  representative: '홍길동',
  registrationNumber: '123-45-67891',
  phone: '02-000-0000',
  email: 'hello@business.example',
  address: '서울 강남구 예시로 12',
};

const textOf = html =>
  html
    .slice(html.indexOf('<main'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

function encode(fields) {
  if (!fields.picture) {
    return new URLSearchParams(fields);
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, name === 'picture' ? new File([value], 'picture') : value);
  }
  return form;
}

/** An authenticator app, given the key as shown. Each call gives a code later than the last. */
export function authenticatorFor(key) {
  const totp = new TOTP({secret: key.replaceAll(' ', '')});
  let timestamp = 0;
  return () => {
    timestamp = Math.max(Date.now(), timestamp + totp.period * 1000);
    return totp.generate({timestamp});
  };
}

export const keyOn = page => /<code>(.*)<\/code>/.exec(page.html)?.[1];

const authenticators = new Map();

/** Each call gives the page it ends on: `{status, path, html, text, token}`. */
export function officeBrowser(url, cookies = new Map(), headers = {}) {
  async function request(path, fields) {
    const response = await fetch(url + path, {
      redirect: 'manual',
      ...(fields && {method: 'POST', body: encode(fields)}),
      headers: {
        'accept-language': 'en',
        cookie: [...cookies.values()].map(set => set.split(';')[0]).join('; '),
        ...headers,
      },
    });
    for (const set of response.headers.getSetCookie()) {
      cookies.set(set.split('=')[0], set);
    }
    const html = await response.text();
    if (response.status === 303) {
      return request(response.headers.get('location'));
    }
    assert.doesNotMatch(html, /undefined|\[object|NaN|<script|<img src=x/);
    const token = /name="_csrf" value="([^"]*)"/.exec(html)?.[1];
    return {status: response.status, path, html, text: textOf(html), token};
  }

  /** Sends the form that `page` has for `action`. */
  function submit(page, action, fields) {
    assert.ok(
      page.html.includes(`action="${action}"`),
      `No form for ${action}`,
    );
    const [form] = page.html.split(`action="${action}"`)[1].split('</form>');
    const seen = /name="seen" value="([^"]*)"/.exec(form)?.[1];
    return request(action, {_csrf: page.token, ...(seen && {seen}), ...fields});
  }

  const fillIn = async (path, fields, action = path) =>
    submit(await request(path), action, fields);

  const givePassword = (username, password = PASSWORD) =>
    fillIn('/office/sign-in', {username, password});

  async function signIn(username, password) {
    const page = await givePassword(username, password);
    if (page.path !== '/office/code') {
      return page;
    }
    if (keyOn(page)) {
      authenticators.set(username, authenticatorFor(keyOn(page)));
    }
    return submit(page, page.path, {code: authenticators.get(username)()});
  }

  return {
    cookies,
    request,
    submit,
    fillIn,
    press: (path, action) => fillIn(path, {}, `${path}/${action}`),
    givePassword,
    signIn,
  };
}

export async function newOperator({ctx}, name = randomUUID()) {
  await ctx.transaction(tx => addOperator(tx, name, PASSWORD));
  return name;
}

export async function signedInOffice(server) {
  const office = officeBrowser(server.url);
  await office.signIn(await newOperator(server));
  return office;
}

export const auditedOn = async ({db}, subjectId) =>
  (
    await db
      .selectFrom('auditEntries')
      .select('action')
      .where('subjectId', '=', subjectId)
      .orderBy('at')
      .execute()
  ).map(({action}) => action);
