import {setUpBrowserHarness} from '../support/browser-harness';

const GULF_OF_MEXICO = 'N25W093';

const harness = setUpBrowserHarness();

async function openSpeciesTab() {
  const {page} = await harness.openApp({
    homeRegion: GULF_OF_MEXICO,
    controls: {networkMode: 'offline'},
  });
  await page.getByRole('tab', {name: 'Species'}).click();
  const dialog = page.getByRole('dialog');
  return {
    page,
    dialog,
    pressButton: name => page.getByRole('button', {name}).click(),
    async listSuggestedNames(heading) {
      await dialog.getByRole('heading', {name: heading}).waitFor();
      const labels = await dialog
        .getByRole('button', {name: /^(?!Close|Back|Start again)/})
        .allInnerTexts();
      return labels.map(label => label.split('\n')[0]);
    },
  };
}

test('the turtle key recovers from a wrong answer, ranks by region and opens a profile', async () => {
  const {page, dialog, pressButton, listSuggestedNames} =
    await openSpeciesTab();
  await pressButton('A turtle');
  await pressButton('Not sure');
  await pressButton('Five');
  await pressButton('Narrow, pointed beak');
  expect(await listSuggestedNames('Closest matches')).toContain('Hawksbill');

  await pressButton(/^Back$/);
  await pressButton('Round shell');
  expect(await listSuggestedNames('Likely species')).toEqual([
    'Kemp’s ridley',
    'Olive ridley',
  ]);

  await dialog
    .getByRole('button', {name: /Olive ridley.*Not usually found/})
    .click();
  await page.getByRole('heading', {name: 'Olive ridley'}).waitFor();
  expect(await dialog.count()).toBe(0);
});

test('the track key rejects an out-of-range width and accepts a decimal comma', async () => {
  const {dialog, pressButton, listSuggestedNames} = await openSpeciesTab();
  await pressButton('A track');
  await dialog.getByRole('textbox').fill('9');
  await dialog.getByRole('radio', {name: 'Asymmetric'}).click();
  await pressButton('Show likely species');
  expect(await dialog.getByRole('alert').innerText()).toMatch(/20.*250/);

  await dialog.getByRole('textbox').fill(' 95,5 ');
  await pressButton('Show likely species');
  expect(await listSuggestedNames('Likely species')).toEqual([
    'Loggerhead',
    'Flatback',
  ]);
});
