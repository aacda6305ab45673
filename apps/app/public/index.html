<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="icon.svg" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.json" />
    <title>Puzzle Book Creator</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f4ee, #14171f);
      }
      #root {
        display: flex;
      }
      @media (hover: hover) {
        :is([role='button'], [role='tab']):not([aria-disabled='true']):hover,
        [role='radio']:hover > div {
          background-image: linear-gradient(#8882, #8882);
        }
      }
      :focus-visible {
        outline: 2px solid light-dark(#1d2433, #f2efe8);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Puzzle Book Creator needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // A moment after the app is up, so that keeping a copy of it does not slow its start.
      addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('offline.js'), 1500));
    </script>
  </body>
</html>
