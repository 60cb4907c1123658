import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { test } from 'node:test';

// Static and dynamic imports, and packages that are resolved for their data files.
const SPECIFIER =
  /(?:^import |^(?:import|export|\}).* from |\b(?:import|require|(?:require|meta)\.resolve)\(\s*)['`]([^'`]+)['`]/gm;

const importsUnder = folder =>
  readdirSync(folder, { recursive: true })
    .filter(name => /(?<!\.test)\.js$/.test(name))
    .filter(name => !name.includes('node_modules'))
    .map(name => join(folder, name))
    .flatMap(file =>
      [...readFileSync(file, 'utf8').matchAll(SPECIFIER)].map(
        ([, specifier]) => ({ file, specifier }),
      ),
    );

// A full install hoists the app's packages within reach, so only a server's own install would fail.
for (const workspace of ['server', 'domain']) {
  const folder = join(import.meta.dirname, '..', workspace);
  const imports = importsUnder(folder);

  test(`${workspace}/ declares exactly the packages that it imports`, () => {
    const { dependencies } = JSON.parse(
      readFileSync(join(folder, 'package.json')),
    );
    const imported = imports
      .filter(({ specifier }) => !/^(\.|node:)/.test(specifier))
      .map(({ specifier }) => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0]);
    assert.deepEqual(
      [...new Set(imported)].sort(),
      Object.keys(dependencies).sort(),
    );
  });

  test(`${workspace}/ imports no file outside itself`, () => {
    assert.deepEqual(
      imports.filter(
        ({ file, specifier }) =>
          !join(dirname(file), specifier).startsWith(folder + sep),
      ),
      [],
    );
  });
}
