import {readFile} from 'node:fs/promises';
import {addDays, koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {readDay} from '../../rules/typed.js';
import {openProductionDatabase} from '../production/database.js';
import {buildProductionApp} from '../production/productionApp.js';
import {readProductionSettings} from '../settings.js';
import {StartupError} from '../startupError.js';
import {loadProcessor} from './gateway.js';
import {isOrderId} from './orders.js';
import {listAllOrders, ordersToCompare, reconcile} from './reconcile.js';

const PROGRESS_EVERY_MS = 2000;

function readPeriod({from = '', to = koreaDay(new Date())}) {
  const [firstDay, lastDay] = [readDay(from), readDay(to)];
  if (!firstDay || !lastDay) {
    throw new StartupError(
      `${firstDay ? '--to' : '--from'} needs a day that exists, such as 2027-03-01.`,
    );
  }
  if (firstDay > lastDay) {
    throw new StartupError(`--from is after the last day, ${lastDay}.`);
  }
  return {from: koreaInstant(firstDay), to: koreaInstant(addDays(lastDay, 1))};
}

async function readOrdersFile(file) {
  const text = await readFile(file, 'utf8').catch(error => {
    throw new StartupError(`--orders cannot be read: ${error.message}`);
  });
  return text.split('\n').flatMap((line, index) => {
    const [orderId, checkoutRef] = line.match(/[^\s,;"]+/g) ?? [];
    // The first line may be a heading.
    if (orderId && !isOrderId(orderId) && index > 0) {
      throw new StartupError(
        `Line ${index + 1} of ${file} does not start with an order id.`,
      );
    }
    return isOrderId(orderId) ? [{orderId, checkoutRef}] : [];
  });
}

async function processorOrders({gateway}, period, file) {
  if (file) {
    return readOrdersFile(file);
  }
  if (!gateway.listOrders) {
    console.error(
      'The module has no listOrders, so a charge whose application was lost will not be found. Name such orders with --orders.',
    );
    return [];
  }
  return listAllOrders(gateway, period, count =>
    console.error(`Listed ${count} of the processor's orders`),
  ).catch(error => {
    throw new StartupError(
      `The processor did not list its orders: ${error.message}`,
    );
  });
}

function describe({orderId}, {charge, repair, problem}, isDryRun) {
  const done = isDryRun ? 'to repair' : 'repaired';
  const books =
    charge &&
    `${charge.providerRef}: charged ${charge.amountKrw}, refunded ${charge.refundedKrw}`;
  return [problem ? 'NEEDS YOU' : done, orderId, problem ?? repair, books]
    .filter(Boolean)
    .join('\t');
}

/** Prints each finding, and progress on standard error. Gives how many need a person. */
async function report(ctx, orders, isDryRun) {
  const counts = {compared: 0, repairs: 0, problems: 0};
  const showProgress = () =>
    console.error(`Compared ${counts.compared} of ${orders.length} orders`);
  showProgress();
  const timer = setInterval(showProgress, PROGRESS_EVERY_MS);
  await reconcile(ctx, orders, {
    isDryRun,
    onOrder(order, findings) {
      counts.compared++;
      for (const finding of findings) {
        counts[finding.problem ? 'problems' : 'repairs']++;
        console.log(describe(order, finding, isDryRun));
      }
    },
  });
  clearInterval(timer);
  console.log(
    `Orders: ${counts.compared}. ${isDryRun ? 'To repair' : 'Repaired'}: ${counts.repairs}. Left for you: ${counts.problems}.`,
  );
  return counts.problems;
}

/** Gives the exit code. */
export async function runReconcile(options, env) {
  const period = readPeriod(options);
  const settings = readProductionSettings(env);
  if (!settings.gatewayModule) {
    throw new StartupError(
      'GATEWAY_MODULE is not set, so there is no processor to compare with.',
    );
  }
  const processor = await loadProcessor(settings.gatewayModule, env);
  const pool = await openProductionDatabase(settings.databaseUrl);
  // A whole server that never listens, so that guests hear of a repair as of any change.
  const app = await buildProductionApp({
    pool,
    settings,
    processor,
    logger: {level: 'warn', stream: process.stderr},
  });
  try {
    const theirs = await processorOrders(app.ctx, period, options.orders);
    const orders = await ordersToCompare(app.ctx, period, theirs);
    return (await report(app.ctx, orders, options['dry-run'])) > 0 ? 2 : 0;
  } finally {
    await app.close();
    await pool.end();
  }
}
