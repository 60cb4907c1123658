import fc from 'fast-check';

const NASTY_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'я\udc00', '\uffff', '\r\n', '%', '\\'],
  ...[
    '__proto__',
    'constructor',
    'toString',
    'null',
    "'; --",
    '"',
    '((',
    '${x}',
  ],
  ...['-1', '0', '1e999', '2147483648', '9'.repeat(400), 'NaN', '0x10', '١٢'],
  ...['0000-00-00', '2026-02-30T00:00:00Z', '2026-06-01T00:00:00+23:59'],
  ...['я'.repeat(99), 'а '.repeat(49), '💊'.repeat(40), 'İß', 'x'.repeat(5000)],
];
const NASTY_NUMBERS = [-1, 0, 0.001, 2 ** 31, 2 ** 53, 1e21, 1e308];
const NASTY_JSON = [
  ...['', '{', 'null', '1e999', '{"__proto__":{"a":1}}'],
  '['.repeat(20000) + ']'.repeat(20000),
];
const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-16',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=',
  'text/plain',
  ';',
];
const BOUNDARY = 'boundary';

const mostly = (usual, unusual, weight = 3) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: unusual, weight: 1 });

const nastyText = mostly(
  fc.constantFrom(...NASTY_TEXTS),
  fc.string({ unit: 'binary' }),
);

const nastyValue = mostly(
  nastyText,
  fc.oneof(
    fc.constantFrom(...NASTY_NUMBERS, undefined),
    fc.jsonValue({ maxDepth: 2 }),
  ),
  2,
);

const textOf = value =>
  typeof value === 'string' ? value : String(JSON.stringify(value));

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, change(value, name)]),
  );

const countParts = value =>
  typeof value === 'object'
    ? Object.values(value).reduce((sum, part) => sum + countParts(part), 1)
    : 1;

/** `good` with one part spoilt on average, so that one fault doesn't hide another. */
const spoilt = (good, odds = countParts(good)) => {
  if (typeof good !== 'object') {
    const extended = nastyText.map(text => `${good}${text}`);
    return mostly(fc.constant(good), mostly(nastyValue, extended), odds);
  }
  const parts = mapValues(good, part => spoilt(part, odds));
  return mostly(
    Array.isArray(good) ? fc.tuple(...Object.values(parts)) : fc.record(parts),
    nastyValue,
    odds,
  );
};

/** A value of a JSON schema, with fields from `examples` where it has them. */
const exampleOf = (schema, name, examples) =>
  examples[name] ??
  schema.default ??
  schema.enum?.[0] ??
  (schema.anyOf && exampleOf(schema.anyOf[0], name, examples)) ??
  (schema.items && [exampleOf(schema.items, name, examples)]) ??
  (schema.properties &&
    mapValues(schema.properties, (field, fieldName) =>
      exampleOf(field, fieldName, examples),
    )) ??
  { string: 'text', boolean: true }[schema.type] ??
  1;

const damaged = bytes =>
  fc.oneof(
    fc.nat(bytes.length).map(length => bytes.subarray(0, length)),
    fc
      .array(fc.tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(255)), {
        maxLength: 3,
      })
      .map(edits =>
        Object.assign(Buffer.from(bytes), Object.fromEntries(edits)),
      ),
  );

const spoiltCsv = ([header, ...rows]) =>
  fc
    .tuple(...rows.map(row => spoilt(row)))
    .map(cells =>
      Buffer.from(
        [header, ...cells]
          .map(row => [row].flat().map(cell => `"${textOf(cell)}"`))
          .join('\r\n'),
      ),
    );

const multipartOf = files =>
  Buffer.concat(
    [
      ...files.flatMap(file => [
        `--${BOUNDARY}\r\nContent-Disposition: form-data; name="pages"; filename="page"\r\n\r\n`,
        file,
        '\r\n',
      ]),
      `--${BOUNDARY}--\r\n`,
    ].map(piece => Buffer.from(piece)),
  );

const bodyOf = (
  { requestBody },
  { fields, tables, archives, pages, takesFiles },
) => {
  const schema = requestBody?.content['application/json']?.schema;
  const typed = (type, bodies) =>
    fc.record({
      type: mostly(fc.constant(type), fc.constantFrom(...CONTENT_TYPES), 9),
      body: bodies,
    });
  if (schema) {
    const json = spoilt(exampleOf(schema, '', fields)).map(JSON.stringify);
    return typed(
      'application/json',
      mostly(json, fc.constantFrom(...NASTY_JSON), 9),
    );
  }
  const form = fc
    .array(fc.constantFrom(...pages).chain(damaged), {
      minLength: 1,
      maxLength: 2,
    })
    .map(multipartOf);
  const forms = typed(
    `multipart/form-data; boundary=${BOUNDARY}`,
    fc.oneof(form, form.chain(damaged)),
  );
  const files = fc.oneof(
    typed('text/csv', fc.constantFrom(...tables).chain(spoiltCsv)),
    typed('application/zip', fc.constantFrom(...archives).chain(damaged)),
  );
  return takesFiles ? mostly(files, forms, 9) : mostly(forms, files, 9);
};

// A lone surrogate has no encoding, so it goes as the bytes that a careless client would send.
const inAddress = value => {
  const text = textOf(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80%';
};

const addressOf = (path, { parameters = [] }, { fields }, rarity) =>
  fc
    .tuple(
      ...parameters.map(({ schema, name }) =>
        spoilt(exampleOf(schema, name, fields), parameters.length * rarity),
      ),
    )
    .map(values =>
      parameters.reduce(
        (address, { name, in: place }, at) =>
          place === 'path'
            ? address.replace(`{${name}}`, inAddress(values[at]))
            : address +
              [values[at] ?? []]
                .flat()
                .map(value => `${name}=${inAddress(value)}&`)
                .join(''),
        `${path}?`,
      ),
    );

const oddHeader = fc.oneof(
  fc.constantFrom('*', 'gzip', 'br', 'identity;q=0', '*;q=0', 'en', ',;q='),
  fc.string(),
);

const oddHeaders = fc.dictionary(
  fc.constantFrom(
    'accept',
    'accept-encoding',
    'accept-language',
    'authorization',
    'content-encoding',
    'if-none-match',
    'range',
    'x-forwarded-for',
  ),
  oddHeader,
  { maxKeys: 2 },
);

/**
 * Requests, as `{address, headers, type, body}`, to one operation of an OpenAPI document.
 * They are made by spoiling `examples`: `{fields, tables, archives, pages, takesFiles}`.
 */
export const badRequests = ({ method, path, operation }, examples) =>
  fc
    .tuple(
      addressOf(path, operation, examples, method === 'get' ? 1 : 6),
      mostly(fc.constant({}), oddHeaders),
      method === 'get' ? fc.constant({}) : bodyOf(operation, examples),
    )
    .map(([address, headers, content]) => ({ address, headers, ...content }));
