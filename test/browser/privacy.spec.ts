import { expect, test } from './support/app';
import { TOURS } from './support/tours';

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`the ${tourName} screens request only the preview’s own files`, async ({
    app,
    context,
    baseURL,
  }) => {
    const requestedOrigins = new Set<string>();
    context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    await runTour(app, async () => {});

    expect([...requestedOrigins]).toEqual([baseURL]);
  });
}
