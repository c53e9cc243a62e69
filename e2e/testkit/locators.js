import {expect} from '@playwright/test';

// A string names a button or a field in full; a regular expression may name a part.
export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});
export const field = (scope, name) =>
  scope.getByRole('textbox', {name, exact: true});
export const tab = (scope, name) => scope.getByRole('tab', {name});
export const dialog = page => page.getByRole('dialog').last();

// Screens beneath the top one stay in the page, hidden.
export const shown = (scope, words) =>
  scope.getByText(words).filter({visible: true});
export const see = (scope, words) =>
  expect(shown(scope, words).first()).toBeVisible();

export async function fill(page, values) {
  for (const [name, typed] of Object.entries(values)) {
    await field(page, name).fill(typed);
  }
}

export const deviceStorage = page =>
  page.evaluate('JSON.stringify([{...localStorage}, {...sessionStorage}])');
