import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { extname, resolve } from 'node:path';
import { sendBorders } from './borders.js';
import { framePage } from './framePage.js';
import { sendPrintedPdf } from './printPdf.js';

const TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.ttf': 'font/ttf',
};
const API_PREFIX = '/api';

export const sendFile = path => (request, response) =>
  createReadStream(resolve(import.meta.dirname, path)).pipe(
    response.writeHead(200, { 'content-type': TYPES[extname(path)] }),
  );

const FILES = {
  '/app': sendFile('app.html'),
  '/borders.json': sendBorders,
  '/leaflet.css': sendFile('../../node_modules/leaflet/dist/leaflet.css'),
  '/frame.css': sendFile('frame.css'),
  '/pdf.mjs': sendFile(
    '../../node_modules/pdfjs-dist/legacy/build/pdf.min.mjs',
  ),
  '/pdf.worker.mjs': sendFile(
    '../../node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  ),
  '/fonts/regular.ttf': sendFile('../../assets/fonts/Lato-Regular.ttf'),
  '/fonts/bold.ttf': sendFile('../../assets/fonts/Lato-Bold.ttf'),
  '/fonts/black.ttf': sendFile('../../assets/fonts/Lato-Black.ttf'),
  '/fonts/icons.ttf': sendFile(
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  ),
};

/**
 * Serves the framed app at `/`, the app alone at `/app` and the API under `/api`, on loopback.
 * One origin serves them all, since the API, made for phones, sends no CORS headers.
 */
export const serveWeb = async ({ port = 0, sendBundle, sendApi, frame }) => {
  const handlers = {
    ...FILES,
    '/': (request, response) =>
      response
        .writeHead(200, { 'content-type': TYPES['.html'] })
        .end(framePage(frame)),
    '/app.js': sendBundle,
    '/print': sendPrintedPdf,
  };
  const server = createServer((request, response) => {
    const [path] = request.url.split('?');
    if (path.startsWith(`${API_PREFIX}/`)) {
      request.url = request.url.slice(API_PREFIX.length);
      sendApi(request, response);
    } else if (handlers[path]) {
      handlers[path](request, response);
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://localhost:${server.address().port}`;
  return {
    url,
    apiUrl: url + API_PREFIX,
    close: () => server.close().closeAllConnections(),
  };
};
