<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="apple-mobile-web-app-title" content="Tryout" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* A scroll past the top must not reload the page. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A slow tap must not select a chip's numeral. Safari knows only the prefixed name. */
      :is(button, [role='tab'], [role='radio'], [role='checkbox']) {
        -webkit-user-select: none;
        user-select: none;
      }
      /* Two rings, so that one shows on white, on orange and on ink. */
      :is(button, [role='tab'], [role='radio'], [role='checkbox']):focus-visible {
        outline: 2px solid #111;
        outline-offset: 0;
        box-shadow: inset 0 0 0 2px #fff;
      }
      [data-faint-word]::before {
        content: attr(data-faint-word);
      }
    </style>
  </head>
  <body>
    <noscript>Youth Sports Tryout needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
