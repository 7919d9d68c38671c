import type {FrameLocator, Locator, Page} from 'playwright-core';
import type {Credentials} from '../../models/account';

type Scope = Page | FrameLocator | Locator;

/** A string matches the whole accessible name. */
export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

/** Ignores the screens below the top of the stack, which stay mounted. */
export function getVisibleText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text).filter({visible: true});
}

export async function pressButtons(
  scope: Scope,
  ...names: (string | RegExp)[]
) {
  for (const name of names) {
    await getButton(scope, name).click();
  }
}

export function selectOption(scope: Scope, name: string) {
  return scope.getByRole('radio', {name, exact: true}).click();
}

export function openTab(scope: Scope, name: string) {
  return scope.getByRole('tab', {name, exact: true}).click();
}

export async function fillFields(
  scope: Scope,
  textByLabel: Record<string, string>,
) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await scope.getByRole('textbox', {name, exact: true}).fill(text);
  }
}

export function openForm(scope: Scope, typeName: string) {
  return pressButtons(scope, 'New observation', new RegExp(`^${typeName}`));
}

export async function logSighting(scope: Scope) {
  await openForm(scope, 'Live turtle');
  await selectOption(scope, 'Green turtle');
  await selectOption(scope, 'Swimming');
  await pressButtons(scope, 'Save');
}

/** The logbook row of a green turtle in the given sync state. */
export function getSightingRow(scope: Scope, syncLabel: string) {
  return getButton(scope, new RegExp(`^Green turtle.*${syncLabel}`));
}

/** Starts from a screen with a sign-in prompt, and returns to it. */
export async function signIn(scope: Scope, {email, password}: Credentials) {
  await pressButtons(scope, 'Sign in');
  await fillFields(scope, {'E-mail': email, Password: password});
  await pressButtons(scope, 'Sign in');
}

export async function syncNow(scope: Scope) {
  await pressButtons(scope, /^Sync(, \d+ pending)?$/);
  await getVisibleText(scope, 'Everything is synced').waitFor();
  await pressButtons(scope, 'Back');
}
