export { createAdapters, createTokenStorage } from './adapters';
export { API_URL, apiServer, buildErrorResponse, buildPage, mockApi } from './api-server';
export { renderRoutes, renderScreen, setOnline, signInAs, TEST_TOKEN } from './render';
export { buildCurrentUser } from './users';
