import express, { Router } from 'express';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build. Its screens are "/" and "/app/…"; its files have an extension. */
export function webRoutes(webDir: string): Router {
  const serveFile = express.static(webDir, {
    // Expo keeps a font under the path of its package, which may pass through a dot-folder.
    dotfiles: 'allow',
    fallthrough: false,
    redirect: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  return Router()
    .get(['/', '/app{/*screen}'], (request, _response, next) => {
      request.url = '/index.html';
      next();
    })
    .get(/\.\w+$/, serveFile);
}
