import { refuseDemo } from '../database/demoMark.js';
import { Refusal } from '../refusal.js';
import { pullAll } from './pull.js';
import { ADDRESS_SETTINGS, readPullSettings } from './settings.js';

export const addPullCommands = ({ program, withDatabase }) => {
  program
    .command('pull')
    .description('import what has changed at the addresses in the settings')
    .action(
      withDatabase(async db => {
        await refuseDemo(db);
        const { pulls, maxAgeMs } = readPullSettings(process.env);
        if (pulls.length === 0) {
          throw new Refusal(
            'not_configured',
            `Set one of ${Object.values(ADDRESS_SETTINGS).join(', ')}.`,
          );
        }
        const outcomes = await pullAll(db, {
          pulls,
          maxAgeMs,
          now: Date.now(),
        });
        outcomes.forEach(({ summary }) => console.log(summary));
        process.exitCode = outcomes.some(({ hasFailed }) => hasFailed) ? 1 : 0;
      }),
    );
};
