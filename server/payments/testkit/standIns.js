import {fileURLToPath} from 'node:url';
import {sendPayment} from '../../applications/money.testkit.js';
import {createGateway, loadProcessor} from '../gateway.js';
import {startProcessor, withQuery} from './processor.js';

export const STYLES = ['keyed', 'referenced', 'capturing'];

export const moduleOf = style =>
  fileURLToPath(new URL(`${style}.js`, import.meta.url));

/** Without pauses, unless `times` gives them back. */
export const gatewayTo = async (url, module, times) =>
  createGateway(
    await loadProcessor(moduleOf(module), {PAY_URL: url, PAY_SECRET: 'test'}),
    {
      retryAfterMs: 0,
      doubtMs: 0,
      ...times,
    },
  );

export async function startStandIn(t, style) {
  const processor = await startProcessor(await import(`./${style}.js`));
  t.after(processor.close);
  return processor;
}

/** Starts a style's processor, and gives it to the server in place of the sandbox for one test. */
export async function useStandIn(
  t,
  {ctx},
  style,
  {module = style, ...times} = {},
) {
  const processor = await startStandIn(t, style);
  const sandbox = ctx.gateway;
  ctx.gateway = await gatewayTo(processor.url, module, times);
  t.after(async () => {
    ctx.gateway = sandbox;
    await ctx.db.deleteFrom('checkouts').execute();
  });
  return processor;
}

export const sendCheckout = (guest, {id}, options, headers) =>
  guest.send(
    'POST',
    '/payments/checkout',
    {applicationId: id, method: 'wallet', ...options},
    headers,
  );

const visit = (url, options) => fetch(url, {redirect: 'manual', ...options});

/** Does in a checkout what a browser would. Gives a function that makes the return to us. */
export async function payOnPage(checkoutUrl, choices = {}) {
  const response = await visit(withQuery(checkoutUrl, choices));
  const html = await response.text();
  const attribute = name => new RegExp(` ${name}="([^"]*)"`).exec(html)?.[1];
  if (attribute('data-page')) {
    const order = JSON.parse(
      attribute('data-page').replaceAll('&quot;', '"').replaceAll('&amp;', '&'),
    );
    return payOnPage(
      withQuery(new URL('/pay', attribute('src')), order),
      choices,
    );
  }
  const body = new URLSearchParams({[attribute('name')]: attribute('value')});
  return attribute('action')
    ? () => visit(attribute('action'), {method: 'POST', body})
    : () => visit(response.headers.get('location'));
}

const tokenIn = ({headers}) =>
  new URL(headers.get('location')).searchParams.get('methodToken');

/** Opens a checkout and pays on its page. Gives a function that makes the return to us. */
export async function checkOut(guest, application, choices) {
  const {body} = await sendCheckout(guest, application);
  return payOnPage(body.checkoutUrl, choices);
}

/** All that the app does to pay. Gives the last reply, which is the return if it had no token. */
export async function finishPaying(guest, application, comeBack) {
  const back = await comeBack();
  return tokenIn(back) ? sendPayment(guest, application, tokenIn(back)) : back;
}

export const pay = async (guest, application, choices) =>
  finishPaying(guest, application, await checkOut(guest, application, choices));
