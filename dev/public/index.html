<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dogear</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      [tabindex='0']:focus:not(:focus-visible) {
        outline: none;
      }
    </style>
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
