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
  </body>
</html>
