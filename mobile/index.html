<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Household Cleaning Schedule</title>
    <link rel="icon" href="/icon.svg" />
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
      /* Inside the edge, because cards clip what spills over. */
      :focus-visible {
        outline-offset: -2px;
      }
      [data-tap]:not([aria-disabled='true']) {
        cursor: pointer;
        touch-action: manipulation;
        &:active {
          opacity: 0.6;
        }
      }
    </style>
    <script type="module" src="/index.web.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
