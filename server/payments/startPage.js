// Some processors have no address to send the guest to, only a script to call. The page is ours
// and not the module's, so that a host's title can reach the script as data only.
import {randomUUID} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {isUnpaid} from '../../rules/application.js';

const eta = new Eta({views: fileURLToPath(new URL('.', import.meta.url))});

const WORDS = {
  ko: {
    opening: '결제창을 열고 있어요',
    failed: '결제창을 열지 못했어요',
    back: '앱으로 돌아가기',
  },
  en: {
    opening: 'Opening the checkout',
    failed: "The checkout didn't open",
    back: 'Back to the app',
  },
};

/** `page` is the module's. `checkout` has `pageData`, `returnUrl` and `language`. */
export function sendStartPage(reply, page, checkout) {
  const nonce = randomUUID();
  // The script goes on to load card companies' scripts and frames, which cannot be listed.
  const policy = `script-src 'nonce-${nonce}' 'strict-dynamic'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'`;
  const words = WORDS[checkout.language];
  return reply
    .header('content-security-policy', policy)
    .type('text/html; charset=utf-8')
    .send(eta.render('startPage', {...checkout, page, nonce, words}));
}

export async function showStartPage({server, params}, reply) {
  const {db, gateway, clock} = server.ctx;
  const checkout = await db
    .selectFrom('checkouts as c')
    .innerJoin('applications as a', 'a.id', 'c.applicationId')
    .selectAll('c')
    .select('a.status')
    .where('c.id', '=', params.id)
    .executeTakeFirst();
  const isPayable =
    gateway?.page &&
    checkout?.pageData &&
    isUnpaid(checkout) &&
    clock.now() < checkout.expiresAt;
  return isPayable
    ? sendStartPage(reply, gateway.page, checkout)
    : reply.redirect(checkout?.returnUrl ?? '/app/', 303);
}
