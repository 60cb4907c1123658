/** Opens a fresh install, and goes as far as the tabs. */
export const openApp = async (page, site) => {
  await page.goto(`${site.url}/app`);
  await page.getByRole('tab', { name: 'Карта' }).waitFor();
};
