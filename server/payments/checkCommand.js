import {EventEmitter, once} from 'node:events';
import {createInterface} from 'node:readline';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import {StartupError} from '../startupError.js';
import {checkContract} from './contract.js';
import {createGateway, loadProcessor} from './gateway.js';
import {sendStartPage} from './startPage.js';

async function pastedOutcome(gateway) {
  for await (const line of createInterface({input: process.stdin})) {
    const fields = URL.parse(line.trim())?.searchParams ?? [];
    const outcome = await gateway.readReturn(Object.fromEntries(fields));
    if (outcome.methodToken || outcome.reason) {
      return outcome;
    }
    console.log('The module finds no token in that address. Try again.');
  }
  throw new Error('No address was pasted.');
}

/** Stands in for the server's start page and return address, on this machine only. */
async function openCheckSite(gateway) {
  const site = Fastify();
  const returns = new EventEmitter();
  let checkout;
  site.register(formbody);
  site.get('/start', (_, reply) =>
    sendStartPage(reply, gateway.page, checkout),
  );
  site.all('/payments/return', async ({query, body}) => {
    returns.emit('outcome', await gateway.readReturn({...query, ...body}));
    return 'The check goes on in the terminal.';
  });
  await site.listen({host: '127.0.0.1', port: 0});
  const origin = `http://localhost:${site.server.address().port}`;
  const returnUrl = `${origin}/payments/return?to=check`;

  async function askForToken({checkoutUrl = `${origin}/start`, pageData}) {
    checkout = {pageData, returnUrl, language: 'en'};
    console.log(`\nPay at ${checkoutUrl}`);
    console.log(
      'If your browser is on another machine, paste the address that it ends on.',
    );
    const {methodToken, reason = 'none'} = await Promise.race([
      once(returns, 'outcome').then(([outcome]) => outcome),
      pastedOutcome(gateway),
    ]);
    if (!methodToken) {
      throw new Error(`The checkout was not paid. Its reason: ${reason}`);
    }
    return methodToken;
  }

  return {returnUrl, askForToken};
}

export async function runGatewayCheck([file], env) {
  if (!file) {
    throw new StartupError('Name the module: check-gateway ./gateway.js');
  }
  const processor = await loadProcessor(file, env);
  const gateway = createGateway(processor);
  const {returnUrl, askForToken} = await openCheckSite(gateway);
  const checks = checkContract(gateway, {
    returnUrl,
    obtainToken: order => processor.testToken?.(order) ?? askForToken(order),
  });
  for await (const {name, error} of checks) {
    if (error) {
      throw new StartupError(`FAILED  ${name}\n${error.message}`);
    }
    console.log(`ok      ${name}`);
  }
  console.log('The module keeps the contract.');
}
