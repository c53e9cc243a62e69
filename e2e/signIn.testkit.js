import {button} from './testkit/locators.js';

export async function giveBirthDate(page, typed) {
  await button(page, /새로 가입하기/).click();
  await page.getByLabel('생년월일').fill(typed);
  await button(page, '다음').click();
}

export async function finishProfile(page, nickname) {
  await page.getByLabel('닉네임').fill(nickname);
  await page.getByRole('radio', {name: '여성'}).click();
  await page.getByRole('checkbox').click();
  await button(page, '가입하고 시작하기').click();
}
