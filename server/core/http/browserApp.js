import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const FOLDER = path.resolve(import.meta.dirname, '../../../dist');
const HAS_CONTENT_HASH = /[-.][0-9a-f]{32}\b/;

function setHeaders(res, file) {
  const forGood = HAS_CONTENT_HASH.test(path.basename(file));
  res.set('Cache-Control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
  // Home's address is /app, with no slash, which lies outside a service worker's usual scope.
  res.set('Service-Worker-Allowed', '/app');
}

// Whatever a person opens, however mistyped, is for the app to answer.
const isForPage = (req) => !req.path.includes('.') || req.get('Sec-Fetch-Dest') === 'document';

/** Serves the browser build under /app/, if there is one. A screen's address gives the app's page. */
export function browserApp() {
  const router = Router();
  if (!existsSync(path.join(FOLDER, 'index.html'))) return router;
  return router
    .get('/', (req, res) => res.redirect('/app/'))
    .get(/^\/app\/./, (req, res, next) =>
      isForPage(req) ? res.sendFile('index.html', { root: FOLDER }) : next(),
    )
    .use(
      '/app',
      serveCompressed(FOLDER, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }),
    );
}
