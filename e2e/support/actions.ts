import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Finds a control of the top screen, which comes last in the document. */
function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: Name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressButton(page: Page, name: Name) {
  return getControl(page, 'button', name).click();
}

export function selectOption(page: Page, name: Name) {
  return getControl(page, 'radio', name).click();
}

export function openTab(page: Page, name: Name) {
  return getControl(page, 'tab', name).click();
}

/** Types into a text field, or sets a date or time picker. */
export function fillField(page: Page, label: string, text: string) {
  return page
    .locator('input, textarea')
    .and(page.getByLabel(label, { exact: true }))
    .last()
    .fill(text);
}
