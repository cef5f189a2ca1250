<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- The server puts the airline's title, icons, colours and profile here. -->
    <meta name="brand" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: var(--night);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/mark.svg') center / 96px no-repeat;
      }
      #early-paint {
        position: fixed;
        inset: 0;
        display: flex;
      }
      noscript {
        display: block;
        padding: 24px;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Denne appen trenger JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // Shows the kept copy of this screen until the app has started. src/platform/early-paint.web.ts writes it.
      {
        const copy = localStorage.getItem(`early-paint:${location.pathname}`);
        if (copy) document.body.insertAdjacentHTML('beforeend', `<div id="early-paint">${copy}</div>`);
      }
    </script>
  </body>
</html>
