<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Two tones, so that the ring shows on navy as on white. */
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: 0 0 0 2px Canvas !important;
      }
      :is([role], a, input, textarea):focus-visible {
        outline-offset: 2px;
      }
      :is(h1, h2):focus-visible {
        outline: none;
        box-shadow: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>The club's app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
