// Prepares the database, then runs the API and, unless --server-only is given, both Metro servers.

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import {
  API_PORT,
  getApiServerCommand,
  MANAGE_SCRIPT,
  PYTHON,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from './environment';

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((item) => item?.family === 'IPv4' && !item.internal);
  return process.env.LAN_ADDRESS ?? lanAddress?.address ?? '127.0.0.1';
}

const lanAddress = findLanAddress();
const apiUrl = `http://${lanAddress}:${API_PORT}`;

const serverEnvironment = {
  APP_LINK_PREFIX: `${PREVIEW_URL}/`,
  PUBLIC_URL: apiUrl,
  PYTHONUNBUFFERED: '1',
  ...process.env,
  PYTHONPATH: PYTHON_PATH,
};

const expoEnvironment = {
  EXPO_NO_TELEMETRY: '1',
  // Development then needs neither an Expo account nor the internet.
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  ...process.env,
};

const apiCommand: ConcurrentlyCommandInput = {
  name: 'api',
  command: `${getApiServerCommand('0.0.0.0', API_PORT)} --reload --reload-dir server/staycall --reload-dir server/config --reload-dir dev/server`,
  env: serverEnvironment,
};

const previewCommand: ConcurrentlyCommandInput = {
  name: 'preview',
  command: `npx expo start --port ${PREVIEW_PORT}`,
  cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
  env: { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: '1' },
};

const metroCommand: ConcurrentlyCommandInput = {
  name: 'metro',
  command: `npx expo start --port ${METRO_PORT}`,
  cwd: path.join(ROOT_DIRECTORY, 'mobile'),
  env: {
    API_URL: apiUrl,
    APP_VARIANT: 'development',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    ...expoEnvironment,
  },
  // Metro keeps the terminal for its QR code and key commands.
  raw: true,
};

function runManageCommand(name: string): void {
  const { status } = spawnSync(PYTHON, [MANAGE_SCRIPT, name], {
    env: serverEnvironment,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function start(isServerOnly: boolean): void {
  if (!existsSync(PYTHON)) {
    console.error(`${PYTHON} does not exist. Run \`poetry -C server install\` first.`);
    process.exit(1);
  }
  runManageCommand('prepare_database');
  runManageCommand('seed');

  console.log(`\nAPI               ${apiUrl}`);
  if (!isServerOnly) {
    console.log(`Browser preview   ${PREVIEW_URL}`);
    console.log(`Phone (Expo Go)   exp://${lanAddress}:${METRO_PORT}`);
  }
  console.log('Ctrl-C stops everything.\n');

  const commands = isServerOnly ? [apiCommand] : [apiCommand, previewCommand, metroCommand];
  concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
    successCondition: 'first',
  }).result.catch(() => {
    process.exitCode = 1;
  });
}

start(process.argv.includes('--server-only'));
