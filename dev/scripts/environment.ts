import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PYTHON = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const MANAGE_SCRIPT = path.join(ROOT_DIRECTORY, 'dev/server/manage.py');
export const PYTHON_PATH = [ROOT_DIRECTORY, path.join(ROOT_DIRECTORY, 'server')].join(
  path.delimiter,
);

export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/staycall';

export function getApiServerCommand(host: string, port: number): string {
  return `"${PYTHON}" -m uvicorn dev.server.asgi:application --host ${host} --port ${port}`;
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, else the Chromium on PATH, else undefined for Playwright's own build. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
