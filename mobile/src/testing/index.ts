export { createAdapters } from './adapters';
export { buildErrorResponse, buildPage, mockApi } from './api-server';
export { pressButton } from './interactions';
export { renderRoutes, renderScreen, setOnline, signInAs } from './render';
export { buildCurrentUser } from './users';
