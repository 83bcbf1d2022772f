<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Which USA Swimming cuts a swimmer has, what is next and how far off." />
    <meta name="theme-color" content="#f3f6fa" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0a1421" media="(prefers-color-scheme: dark)" />
    <link rel="preload" href="/fonts/inter-latin.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/icon.svg" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <title>Swimming Standards Tracker</title>
    <style>
      @font-face {
        font-family: 'Inter Variable';
        font-weight: 100 900;
        font-display: swap;
        src: url('/fonts/inter-latin.woff2') format('woff2');
      }
      @font-face {
        font-family: 'Inter Variable';
        font-weight: 100 900;
        font-display: swap;
        src: url('/fonts/inter-latin-ext.woff2') format('woff2');
        unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1EFF;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f6fa, #0a1421);
      }
      #root {
        display: flex;
      }
      /* The tabs of src/platform/tab-navigator.web.tsx. */
      .tab,
      .pane {
        display: flex;
        flex-direction: column;
      }
      .tab {
        text-decoration: none;
        touch-action: manipulation;
      }
      .tab:active {
        opacity: 0.6;
      }
      .tab.even,
      .panes {
        flex: 1;
        min-width: 0;
      }
      .panes {
        position: relative;
        z-index: 0;
      }
      .pane {
        position: absolute;
        inset: 0;
        contain: strict;
      }
      .pane[aria-hidden='true'] {
        z-index: -1;
        visibility: hidden;
      }
      /* Keeps its layout, and does no more until it is back in front. */
      @supports (content-visibility: hidden) {
        .pane.seen[aria-hidden='true'] {
          visibility: inherit;
          content-visibility: hidden;
        }
      }
      #root:empty::before,
      .pane[aria-hidden='false']:empty::before {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 3px solid light-dark(#0369a1, #38bdf8);
        border-top-color: transparent;
        border-radius: 50%;
        animation:
          spin 1s linear infinite,
          wait 0.3s step-end;
      }
      @keyframes spin {
        to {
          rotate: 1turn;
        }
      }
      @keyframes wait {
        from {
          opacity: 0;
        }
      }
      /* Drawn inside, where a card's or a list's edge cannot clip it. */
      :focus-visible {
        outline: 2px solid light-dark(#0f1b2d, #f1f5f9);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Swimming Standards Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
