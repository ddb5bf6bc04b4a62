<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        text-rendering: geometricPrecision;
        line-break: strict;
      }
      [role="heading"],
      [role="button"] {
        word-break: auto-phrase;
      }
      /* A tap on a control would leave a caret there, which the browser seeks again at every later tap once its screen is covered. */
      [role="button"],
      [role="checkbox"],
      [role="radio"],
      [role="switch"],
      [role="tab"] {
        -webkit-user-select: none;
        user-select: none;
      }
      /* A covered screen keeps its size, as on a phone. Otherwise its list measures every row as zero, and can come back blank. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* This hides it, and any tab behind the front one, without styling each element afresh. */
      @supports (content-visibility: hidden) {
        #root [aria-hidden="true"][style*="display: none"],
        #root [style*="z-index: -1"] > [aria-hidden="true"] {
          visibility: inherit;
          content-visibility: hidden;
        }
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Kotsubu needs JavaScript. JavaScriptを有効にしてください。</noscript>
    <div id="root"></div>
  </body>
</html>
