const fs = require('node:fs');
const path = require('node:path');

const serveStatic = require('serve-static');

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const SERVER_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

function renderFontFaces() {
  return fs
    .readdirSync(path.join(ASSETS_DIRECTORY, 'fonts'))
    .map((file) => `@font-face { font-family: ${path.parse(file).name}; src: url(/fonts/${file}) }`)
    .join('\n');
}

function renderPage() {
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('/* FONT_FACES */', renderFontFaces())
    .replace('SERVER_URL', SERVER_URL);
}

/** Serves the page at every path (paths are deep links), and the assets that a phone has built in. */
function createPreviewMiddleware(metroMiddleware) {
  const serveAssets = serveStatic(ASSETS_DIRECTORY);
  return (request, response, next) => {
    if (request.headers.accept?.includes('text/html')) {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPage());
      return;
    }
    serveAssets(request, response, () => metroMiddleware(request, response, next));
  };
}

module.exports = { createPreviewMiddleware };
