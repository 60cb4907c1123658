import { Gauge, Registry } from 'prom-client';

export const createMetrics = () => {
  const registry = new Registry();
  return {
    registry,
    /** `read` is called at each scrape. It gives a number or, with `labelNames`, rows of `{value, ...labels}`. */
    gauge: ({ read, ...options }) =>
      new Gauge({
        ...options,
        registers: [registry],
        async collect() {
          const found = await read();
          const rows = options.labelNames ? found : [{ value: found }];
          this.reset();
          rows.forEach(({ value, ...labels }) => this.set(labels, value));
        },
      }),
  };
};
