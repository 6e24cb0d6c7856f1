import { completeOnboarding, waitForButton } from './support/journey';
import { openTab, pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

/** Runs in the page. The preview writes its database to IndexedDB shortly after each change. */
async function waitUntilDatabaseContains(text: string) {
  const getResult = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await getResult(indexedDB.open('keyval-store'));
  const deadlineMs = performance.now() + 10_000;
  while (performance.now() < deadlineMs) {
    const bytes = await getResult(
      database.transaction('keyval').objectStore('keyval').get('vialnote.db'),
    );
    if (new TextDecoder().decode(bytes).includes(text)) return;
  }
  throw new Error(`the saved database does not contain "${text}"`);
}

testInBrowser(
  'a new user sets up a compound, logs a dose and finds it in History after a reload',
  { data: 'fresh', now: '2027-01-11T07:30:00' },
  async (page) => {
    await completeOnboarding(page);
    await pressButton(page, 'Add your first compound');
    await page.getByRole('textbox', { name: 'Name' }).fill('Tirzepatide');
    await page.getByRole('textbox', { name: 'Default dose' }).fill('2,5');
    await pressButton(page, 'Save and set schedule');
    await pressButton(page, 'Save schedule');

    await page.getByRole('button', { name: 'Log Tirzepatide' }).dblclick();
    await pressButton(page, 'Undo');
    await pressButton(page, 'Log Tirzepatide');
    await pressButton(page, /^Record Abdomen, upper left/);
    await waitForButton(page, /^Tirzepatide, taken, 2.5 mg.*Abdomen, upper left/s);

    await page.evaluate(waitUntilDatabaseContains, 'Abdomen, upper left');
    await page.reload();
    await page.getByRole('img', { name: '1 of 1 logged' }).waitFor();
    await openTab(page, 'History');
    await page.getByRole('radio', { name: 'List' }).click();
    await waitForButton(page, /Tirzepatide.*2.5 mg.*Abdomen, upper left/s);
  },
);

testInBrowser(
  'a reminder fired from the dev panel logs its dose',
  { data: 'weekly' },
  async (page) => {
    await pressButton(page, 'Open the dev panel');
    await page.getByRole('button', { name: 'Log', exact: true }).first().click();
    await pressButton(page, 'Back');
    await waitForButton(page, /^Semaglutide, taken, 0.5 mg · 8:00 PM/);
  },
);
