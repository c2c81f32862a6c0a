export { buildAuthSession, buildCurrentUser, buildPage, buildUserSummary } from './builders/common';
export { createDeferred } from './deferred';
export { failRequest, mockApi, refuseRequest, TEST_API_URL } from './mockApi';
export { renderComponent, renderScreen, setOnline, type RenderOptions } from './render';
