import { expect, type Page } from '@playwright/test';

interface Inbox {
  mailsTo(reader: { email: string }): Promise<{ text: string }[]>;
}

const codeIn = (mail: { text: string }) => /\b\d{6}\b/.exec(mail.text)![0];

/** From the Sign-in screen to the code field. Resolves with the code that was mailed. */
export async function askForCode(page: Page, inbox: Inbox, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  const [mail] = await inbox.mailsTo({ email: email.trim().toLowerCase() });
  return codeIn(mail);
}

export async function signInByCode(page: Page, inbox: Inbox, email: string) {
  const code = await askForCode(page, inbox, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

export async function chooseNickname(page: Page, nickname: string) {
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await page.getByRole('checkbox', { name: 'I am 14 or over' }).check();
  await page.getByRole('checkbox', { name: 'I agree to the terms' }).check();
  await page.getByRole('button', { name: 'Join Danchu' }).click();
}

export const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
