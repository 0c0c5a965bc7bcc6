<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      body {
        background: #f8f9fa;
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      canvas {
        touch-action: none;
      }
      img,
      canvas,
      [role='button'] {
        -webkit-touch-callout: none;
        -webkit-user-select: none;
        user-select: none;
      }

      /* Shown until the app replaces it. */
      #loading {
        margin: auto;
        padding: 24px;
        color: #1f2937;
        font:
          16px system-ui,
          sans-serif;
        text-align: center;
      }
      #loading img {
        display: block;
        margin: auto;
        border-radius: 24px;
      }
      #loading:not(.failed) img {
        animation: breathe 1s ease-in-out infinite alternate;
      }
      #loading:not(.failed) p {
        display: none;
      }
      @keyframes breathe {
        to {
          opacity: 0.6;
        }
      }

      /* The slider of src/components/SliderTrack.web.js, which sets the variables. */
      input[type='range'] {
        --line: linear-gradient(to right, var(--track) var(--filled), var(--rest) 0);
        position: relative;
        width: 100%;
        margin: 0;
        appearance: none;
        background: var(--line) center / 100% 4px no-repeat;
        cursor: pointer;
        touch-action: pan-y;
      }
      input[type='range']::-webkit-slider-thumb {
        width: 24px;
        height: 24px;
        appearance: none;
        border-radius: 50%;
        background: var(--thumb);
        box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
      }
      input[type='range']::-moz-range-thumb {
        width: 24px;
        height: 24px;
        border: 0;
        border-radius: 50%;
        background: var(--thumb);
        box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
      }
    </style>
  </head>
  <body>
    <noscript>Social Drawing needs JavaScript.</noscript>
    <div id="root">
      <div id="loading" role="status">
        <img src="/logo.png" width="96" height="96" alt="Loading Social Drawing" />
        <p>Social Drawing could not load. Check your connection, then <a href="/">try again</a>.</p>
      </div>
    </div>
  </body>
</html>
