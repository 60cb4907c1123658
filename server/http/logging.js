/** Addresses here hold searches and places, and errors can quote them. So logs keep only route patterns and stack frames. */
export const loggerOptions = stream => ({
  stream,
  serializers: {
    req: request => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    err: error => ({
      type: error.name,
      code: error.code,
      stack: error.stack
        ?.split('\n')
        .filter(line => /^\s+at /.test(line))
        .join('\n'),
    }),
  },
});
