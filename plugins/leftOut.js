function leftOut() {
  throw new Error(
    "This is left out of the web app. To use it, take its file off the list in plugins/unusedOnWeb.js.",
  );
}

// Bundled in place of each such file. Whatever is asked of it says where to look.
module.exports = new Proxy({}, { get: () => leftOut });
