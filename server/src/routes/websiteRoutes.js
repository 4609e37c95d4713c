import { getContentType } from '@fole/core';
import express from 'express';
import { IMMUTABLE_CACHE_CONTROL } from '../utils/caching.js';
import { Refusal } from '../utils/Refusal.js';

const CONTENT_HASHED_PATH = /^\/(_expo|assets)\//;
// These get a 404 instead of index.html, which a client would cache as the missing script or data.
const NON_PAGE_PATH = /^\/(_expo|assets|api)\/|\.(js|json|png|ico|txt|xml)$/;

function setHeaders(res, filePath) {
  const isContentHashed = CONTENT_HASHED_PATH.test(res.req.path);
  res.set('Cache-Control', isContentHashed ? IMMUTABLE_CACHE_CONTROL : 'no-cache');
  if (filePath.endsWith('.fole')) res.type(getContentType(filePath));
}

/** The website is a single-page app, so every route is served by index.html. */
function rewriteToIndex(req, res, next) {
  if (NON_PAGE_PATH.test(req.path)) return next('router');
  req.url = '/index.html';
  next();
}

function reportMissingBuild() {
  throw new Refusal(404, 'no_website', 'The website has not been built. Run npm run build.');
}

/** Serves the web export in `websiteDirectory`. */
export function createWebsiteRoutes(websiteDirectory) {
  const serveStatic = express.static(websiteDirectory, {
    cacheControl: false,
    redirect: false,
    setHeaders,
  });
  // A regular expression, because Express rejects malformed percent-encoding in a wildcard.
  return express
    .Router()
    .use(serveStatic)
    .get(/^/, rewriteToIndex, serveStatic, reportMissingBuild);
}
