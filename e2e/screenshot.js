// Pictures of the browser build on the sample data:
//   node e2e/screenshot.js [--as guest|host|nobody] [--lang en] [--width 320] [--out folder] step...
// A step is an address (/app/explore) or the text of a control to tap; each gives one picture.
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildWebIfStale} from '../scripts/webBuild.js';
import {launchChromium} from './testkit/chromium.js';
import {openPhone} from './testkit/phone.js';
import {
  SAMPLE_GUEST,
  SAMPLE_HOST,
  startSampleServer,
} from './testkit/sampleServer.js';

const SETTLE_MS = 1200;
const option = fallback => ({type: 'string', default: fallback});
const {values, positionals: steps} = parseArgs({
  allowPositionals: true,
  options: {
    as: option('guest'),
    lang: option('ko'),
    width: option('390'),
    height: option('844'),
    out: option('dist/screenshots'),
  },
});

await buildWebIfStale();
const server = await startSampleServer();
const browser = await launchChromium();
try {
  const person = {guest: SAMPLE_GUEST, host: SAMPLE_HOST}[values.as];
  const page = await openPhone(browser, server.url, person, {
    locale: values.lang,
    width: Number(values.width),
    height: Number(values.height),
  });
  page.on('pageerror', error => console.error(error));
  for (const [index, step] of steps.entries()) {
    if (step.startsWith('/')) {
      await page.goto(step);
    } else {
      await page
        .getByLabel(step)
        .or(page.getByText(step))
        .filter({visible: true})
        .last()
        .click();
    }
    await page.waitForTimeout(SETTLE_MS);
    const file = path.join(
      values.out,
      `${values.as}-${values.lang}-${values.width}-${index + 1}.png`,
    );
    await page.screenshot({path: file});
    console.log(file);
  }
} finally {
  await browser.close();
  await server.close();
}
