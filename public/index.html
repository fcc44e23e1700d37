<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Offline holdover time calculator, clock and guidance viewer"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f4f7fb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b1220" media="(prefers-color-scheme: dark)" />
    <title>Wingclock</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f4f7fb;
        --focus-color: #0a5cc2;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      button:focus-visible,
      select:focus-visible,
      [role='radio']:focus-visible,
      [role='tab']:focus-visible {
        outline: 3px solid var(--focus-color);
        outline-offset: 1px;
      }
      [role='radio']:focus-visible {
        z-index: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
          --focus-color: #7cc4ff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Wingclock needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
