import { importPdf, readPages } from './support/labImport';
import { pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

testInBrowser('imports a PDF and opens its original', { isPaid: true }, async (page) => {
  await importPdf(page, 2);
  await readPages(page);
  await pressButton(page, 'Save report');
  await pressButton(page, /View original/);
  await pressButton(page, 'Next page');
  await page.getByAltText('Page 2 of 2').waitFor({ state: 'attached' });
});
