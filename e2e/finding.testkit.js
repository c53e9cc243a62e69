import {expect} from './testkit/index.js';
import {button} from './testkit/locators.js';

/** '06T19:00' in March 2027. The server's clock stands at noon on Monday the 1st. */
export const march = start => `2027-03-${start}:00+09:00`;

export async function searchFor(page, typed) {
  await button(page, '지역, 업체, 이벤트 검색').click();
  await page.getByRole('searchbox').fill(typed);
}

export const tiles = page =>
  page.getByTestId('found-events').getByTestId('event-tile');
export const openTile = (page, title) =>
  tiles(page).getByText(title, {exact: true}).click();

/** The list holds exactly these events. Recycled rows are in no particular order. */
export async function expectListed(page, titles) {
  await expect(tiles(page)).toHaveCount(titles.length);
  for (const title of titles) {
    await expect(tiles(page).getByText(title, {exact: true})).toBeVisible();
  }
}

/** Stands in for a phone's 200% text, which the browser build does not follow. */
export const doubleText = page =>
  page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ]);
    for (const {style} of rules)
      for (const name of ['fontSize', 'lineHeight'])
        if (style?.[name].endsWith('px'))
          style[name] = `${2 * parseFloat(style[name])}px`;
  });
