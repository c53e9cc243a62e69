import {expect} from './testkit/index.js';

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
