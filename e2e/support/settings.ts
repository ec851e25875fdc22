import { API_PORT, DATABASE_URL, PYTHON_PATH } from '../../dev/scripts/environment';

// The tests have their own ports and database, so that they can run beside `npm run dev`.
export const TEST_API_PORT = API_PORT + 1000;
export const TEST_PREVIEW_PORT = API_PORT + 2000;

export const TEST_API_URL = `http://127.0.0.1:${TEST_API_PORT}`;

/** A running preview to test, such as Metro's. Without it the tests serve `dev/preview/dist`. */
export const RUNNING_PREVIEW_URL = process.env.PREVIEW_URL;
export const PREVIEW_URL = RUNNING_PREVIEW_URL ?? `http://127.0.0.1:${TEST_PREVIEW_PORT}`;

const testDatabaseUrl = new URL(DATABASE_URL);
testDatabaseUrl.pathname += '_e2e';
export const TEST_DATABASE_URL = testDatabaseUrl.href;
export const TEST_DATABASE_NAME = testDatabaseUrl.pathname.slice(1);

export const SERVER_ENVIRONMENT = {
  API_PORT: String(TEST_API_PORT),
  APP_LINK_PREFIX: `${PREVIEW_URL}/`,
  DATABASE_URL: TEST_DATABASE_URL,
  PUBLIC_URL: TEST_API_URL,
  PYTHONPATH: PYTHON_PATH,
};
