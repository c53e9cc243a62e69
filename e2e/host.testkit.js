import {expect} from './testkit/index.js';

// Screens under the top one stay in the page, hidden.
const shown = locator => locator.filter({visible: true});

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});
export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});
export const dialog = page => page.getByRole('dialog').last();
export const see = (scope, words) =>
  expect(shown(scope.getByText(words)).first()).toBeVisible();

export async function fill(page, values) {
  for (const [name, typed] of Object.entries(values)) {
    await field(page, name).fill(typed);
  }
}
