<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a0a0f;
        /* Korean words break at spaces. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Text takes its room as on a phone: it shrinks only if told to, and then a long word breaks. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript가 필요합니다. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
