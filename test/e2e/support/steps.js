export const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

export const press = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

/** Screens under the top one stay in the page, hidden from screen readers. */
const onTopScreen = locator =>
  locator
    .and(locator.page().locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });

export const shown = (page, testId) => onTopScreen(page.getByTestId(testId));

export const shownText = (page, text) => onTopScreen(page.getByText(text));

export const searchMedicine = async (page, query) => {
  await openTab(page, 'Лекарства');
  await page
    .getByRole('searchbox', { name: 'Лекарство или вещество' })
    .fill(query);
};

/** Searches, and opens the first result that has `text`. */
export const openMedicine = async (page, query, text) => {
  await searchMedicine(page, query);
  await shown(page, 'medicine').filter({ hasText: text }).first().click();
};

export const euro = minor => `${(minor / 100).toFixed(2).replace('.', ',')} €`;

/** Gives a bare app somewhere to show what a phone would show outside it. */
export const showPanels = page =>
  page.evaluate(() =>
    document.body.append(
      Object.assign(document.createElement('div'), {
        id: 'panels',
        hidden: true,
      }),
    ),
  );
