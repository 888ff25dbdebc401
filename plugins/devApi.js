const { existsSync } = require("node:fs");
const { join } = require("node:path");

const { createProxyServer } = require("httpxy");

const PUBLIC = join(__dirname, "../public");

/** Metro middleware. The web app calls its own origin, so whatever isn't the page or a bundle goes to the API at `target`. */
module.exports = function devApi(target) {
  const proxy = createProxyServer({ target });
  return (metro) => (request, response, next) =>
    metro(request, response, () => {
      if (existsSync(join(PUBLIC, request.url.split("?")[0]))) return next();
      proxy.web(request, response).catch(() => response.destroy());
    });
};
