import type { FileChooser, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a button that opens the device's file or photo picker, and picks `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
