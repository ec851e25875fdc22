export { expect } from '@playwright/test';

export { expectOk, type Schemas } from './api';
export { offsetCoordinate } from './area';
export { createEmailAddress, getDateFromToday, type TestUser } from './builders';
export { capture } from './capture';
export { runCommand, runJsonCommand } from './commands';
export { test } from './fixtures';
export { failApi, holdApi, setOffline } from './network';
