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
    <script src="/browser-check.js" defer></script>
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
      #splash {
        position: fixed;
        top: 0;
        right: 0;
        bottom: 0;
        left: 0;
        padding: 30vh 24px 0;
        overflow: auto;
        font: 18px/1.4 sans-serif;
        text-align: center;
        color: #111;
        border-top: 8px solid #ff4000;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" role="status">
      <h1>Loading Youth Sports Tryout</h1>
      <p>The first visit can take a minute on a weak signal.</p>
      <noscript>It needs JavaScript, which is switched off in this browser.</noscript>
    </div>
  </body>
</html>
