import { json } from 'node:stream/consumers';
import { chromiumOptions } from '../../test/support/chromium.js';

const print = async ({ html, marginPoints }) => {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    const side = `${marginPoints / 72}in`;
    return await page.pdf({
      format: 'A4',
      margin: { top: side, right: side, bottom: side, left: side },
    });
  } finally {
    await browser.close();
  }
};

/** Stands in for the phone's web view, which prints the doctor's sheet. Only PUT, which another site's page can't send. */
export const sendPrintedPdf = async (request, response) => {
  if (request.method !== 'PUT') {
    response.writeHead(405).end();
    return;
  }
  try {
    const pdf = await print(await json(request));
    response.writeHead(200, { 'content-type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(`The sheet was not printed: ${error.message}`);
    response.writeHead(500).end();
  }
};
