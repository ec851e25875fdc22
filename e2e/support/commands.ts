import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_ENVIRONMENT } from './settings';
import { MANAGE_SCRIPT, PYTHON } from '../../dev/scripts/environment';

/** Runs a command of `dev/server/manage.py` on the test database and returns its output. */
export async function runCommand(...commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(PYTHON, [MANAGE_SCRIPT, ...commandArguments], {
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  return stdout;
}

/** Runs a command whose last line of output is JSON, and returns that value. */
export async function runJsonCommand<Result>(...commandArguments: string[]): Promise<Result> {
  const lines = (await runCommand(...commandArguments)).trim().split('\n');
  return JSON.parse(lines.at(-1) ?? '');
}
