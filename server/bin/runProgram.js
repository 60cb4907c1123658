import pg from 'pg';
import { isOutage } from '../database/outage.js';
import { Refusal } from '../refusal.js';

const describeFailure = error => {
  if (error instanceof Refusal) {
    return error.message;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL answered: ${error.message}`;
  }
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. Free it, or set another.`;
  }
  return isOutage(error)
    ? 'PostgreSQL does not answer. Start it, or correct DATABASE_URL.'
    : error;
};

/** Ends with one line for a failure that the operator can mend, and with the stack for any other. */
export const runProgram = async main => {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
};
