<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>%WEB_TITLE%</title>
    <meta
      name="theme-color"
      media="(prefers-color-scheme: dark)"
      content="#000"
    />
    <meta name="theme-color" content="#faf5ec" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='-50 -50 100 100' fill='%232F7774'%3E%3Ccircle r='50' opacity='.4'/%3E%3Ccircle r='32'/%3E%3C/svg%3E"
    />
    <style id="expo-reset">
      html {
        background: #faf5ec;
        color: #47504f;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #000;
          color: #b5bfbe;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        /* A pull past the top would reload the app, in the middle of whatever it is doing. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-items: center;
        margin: 0;
        font:
          500 14px Roboto,
          "Helvetica Neue",
          Helvetica,
          Arial,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <!-- Also has the browser find its fonts while the scripts compile. -->
    <p id="splash">Stress Relief Mindfulness</p>
    <div id="root"></div>
  </body>
</html>
