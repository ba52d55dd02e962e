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
      /* React Native's defaults for a view and for text. :where lets any other rule win. */
      :where(.box, .words) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        position: relative;
        z-index: 0;
        background: none;
      }
      :where(.words) {
        font-weight: normal;
        text-align: start;
        unicode-bidi: plaintext;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      .tap:not([aria-disabled='true']) {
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
