import {createInterface} from 'node:readline';
import {StartupError} from '../startupError.js';
import {checkContract} from './contract.js';
import {createGateway, loadProcessor} from './gateway.js';

async function askForToken({checkoutUrl}, tokenParameter) {
  console.log(`\nPay at ${checkoutUrl}`);
  console.log(
    'Then paste the address that the browser ends on. It will not load.',
  );
  for await (const line of createInterface({input: process.stdin})) {
    const token = URL.parse(line.trim())?.searchParams.get(tokenParameter);
    if (token) {
      return token;
    }
    console.log(`That is not an address with "${tokenParameter}". Try again.`);
  }
  throw new Error('No address was pasted.');
}

export async function runGatewayCheck([file], env) {
  if (!file) {
    throw new StartupError('Name the module: check-gateway ./gateway.js');
  }
  const processor = await loadProcessor(file, env);
  const gateway = createGateway(processor);
  const obtainToken = order =>
    processor.testToken?.(order) ?? askForToken(order, gateway.tokenParameter);
  for await (const {name, error} of checkContract(gateway, obtainToken)) {
    if (error) {
      throw new StartupError(`FAILED  ${name}\n${error.message}`);
    }
    console.log(`ok      ${name}`);
  }
  console.log('The module keeps the contract.');
}
