import type { FakeBackend } from '../fakeBackend/server';

/** Lets each request for route ("METHOD /path") take effect, and drops the connection before its response. */
export function loseResponses(backend: FakeBackend, route: string): void {
  backend.intercept((request, response, respond) => {
    if (`${request.method} ${request.url}` === route) {
      jest.spyOn(response, 'end').mockImplementation(() => response.destroy());
    }
    void respond();
  });
}
