import { buildDevApp } from '../../../dev/server/buildDevApp.js';
import { sendFile, serveWeb } from '../../../dev/web/serveWeb.js';

/** The app and the real API on a database: `{url, apiUrl, api, db, logLines, close}`. */
export const startSite = async (
  db,
  { env, bundlePath = process.env.E2E_BUNDLE } = {},
) => {
  const logLines = [];
  const web = await serveWeb({
    sendBundle: sendFile(bundlePath),
    sendApi: (request, response) => api.routing(request, response),
  });
  const api = await buildDevApp({
    db,
    env: { PUBLIC_URL: web.apiUrl, ...env },
    logStream: { write: line => logLines.push(line) },
  });
  await api.ready();

  const close = async () => {
    web.close();
    await api.close();
  };
  return { ...web, api, db, logLines, close };
};
