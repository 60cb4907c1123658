import Metro from 'metro';
import { BROWSER_ENTRY, webConfig } from './metroConfig.js';

/** Writes the app as one production script. */
export const writeBundle = out =>
  Metro.runBuild(webConfig, {
    entry: `${BROWSER_ENTRY}.js`,
    platform: 'web',
    minify: false,
    out,
  });

/** Gives a request handler that answers with the app as the source files are now. */
export const watchBundle = async () => {
  const { middleware } = await Metro.createConnectMiddleware(webConfig, {
    watch: true,
  });
  return (request, response) => {
    request.url = `/${BROWSER_ENTRY}.bundle?platform=web&dev=true`;
    middleware(request, response, () => response.writeHead(500).end());
  };
};
