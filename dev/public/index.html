<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fondly</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        background: #0e0b12;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` on a switch that is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
      /*
       * A phone keeps a covered screen laid out. Under the browser navigator's `display: none`,
       * FlashList measures every row as 0 px and mounts more until React aborts the update loop.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
