import { extname } from 'node:path';
import express, { Router, type RequestHandler } from 'express';

/** The build puts a copy of each text file beside it, with the encoding as a further extension. */
const ENCODINGS = ['br', 'gzip'];
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the web build. Its screens are "/" and "/app/…"; its files have an extension. */
export function webRoutes(webDir: string): Router {
  const serve = (encoding?: string): RequestHandler =>
    express.static(webDir, {
      // Expo keeps a font under the path of its package, which may pass through a dot-folder.
      dotfiles: 'allow',
      fallthrough: encoding !== undefined,
      redirect: false,
      setHeaders(response, path) {
        const isForGood = HASHED_NAME.test(path);
        response.set(
          'Cache-Control',
          isForGood ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        if (!encoding) return;
        response.vary('Accept-Encoding').set('Content-Encoding', encoding);
        response.type(extname(path.slice(0, -`.${encoding}`.length)));
      },
    });

  function serveCompressed(encoding: string): RequestHandler {
    const serveCopy = serve(encoding);
    return (request, response, next) => {
      if (!request.acceptsEncodings(encoding)) return next();
      const { url, path } = request;
      request.url = `${path}.${encoding}`;
      serveCopy(request, response, (error?: unknown) => {
        request.url = url;
        next(error);
      });
    };
  }

  return Router()
    .get(['/', '/app{/*screen}'], (request, _response, next) => {
      request.url = '/index.html';
      next();
    })
    .get(/\.\w+$/, ENCODINGS.map(serveCompressed), serve());
}
