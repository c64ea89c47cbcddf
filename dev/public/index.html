<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>FirstFans</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #060607;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
