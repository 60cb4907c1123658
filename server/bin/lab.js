import { readFile, stat } from 'node:fs/promises';
import { MOST_FILE_BYTES } from '@neven/domain/lab/limits';
import { ANALYSIS_LANGUAGES } from '@neven/domain/records/analysis';
import { Option, program } from 'commander';
import { createReader } from '../lab/createReader.js';
import { bodyOf, refuse } from '../lab/refusals.js';
import { Refusal } from '../refusal.js';
import { runProgram } from './runProgram.js';

const load = async (path, i) => {
  const unreadable = () => {
    throw new Refusal('bad_file', `${path} is not a file that can be read.`);
  };
  if ((await stat(path).catch(unreadable)).size > MOST_FILE_BYTES) {
    throw refuse('file_too_large', i + 1);
  }
  return readFile(path).catch(unreadable);
};

const print = answer => console.log(JSON.stringify(answer, null, 2));

program
  .name('npm run lab --')
  .description('Reads one report, and prints the answer of POST /lab/analyse.')
  .argument('<file...>', 'one PDF, or the images of its pages in order')
  .addOption(
    new Option('--lang <language>', 'of names and explanations')
      .choices(ANALYSIS_LANGUAGES)
      .default('bg'),
  )
  .action(async (paths, { lang }) => {
    const reader = createReader({ workers: 2 });
    try {
      const files = await Promise.all(paths.map(load));
      print(await reader.read(files, { language: lang }));
    } catch (error) {
      if (error instanceof Refusal) {
        print(bodyOf(error));
      }
      throw error;
    } finally {
      await reader.close();
    }
  });

await runProgram(() => program.parseAsync());
