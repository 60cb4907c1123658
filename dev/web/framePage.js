/** The page around the app. `links` maps a title to an address. Browser stand-ins add their panels to the aside. */
export const framePage = ({ note = '', links = {} } = {}) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Невен</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/frame.css" />
  <iframe title="Невен" src="/app" allow="geolocation; camera"></iframe>
  <aside id="panels">
    <h1>Невен</h1>
    <p>${note}</p>
    ${Object.entries(links)
      .map(
        ([title, address]) =>
          `<a href="${address}" target="_blank">${title}</a>`,
      )
      .join('')}
  </aside>
</html>`;
