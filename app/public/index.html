<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Ship stores, freight and charters, on time." />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        background: #f8f9fa;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      /* Shown until the script arrives, which takes a while on a satellite link. */
      #root:empty::before {
        content: 'Loading Hawser…';
        margin: auto;
        color: #4b5563;
        font:
          14px system-ui,
          sans-serif;
      }
      /* React Native has no style for keyboard focus. */
      :focus-visible {
        outline: 2px solid #0033a0;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffffff;
      }
      /* A text field shows its focus on the box around it. */
      :is(input, textarea, [tabindex='-1']):focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Hawser needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
