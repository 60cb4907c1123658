<!doctype html>
<html lang="bg">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Невен</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/leaflet.css" />
    <style>
      @font-face {
        font-family: Lato-Regular;
        src: url(/fonts/regular.ttf);
      }
      @font-face {
        font-family: Lato-Bold;
        src: url(/fonts/bold.ttf);
      }
      @font-face {
        font-family: Lato-Black;
        src: url(/fonts/black.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/icons.ttf);
      }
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
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/app.js"></script>
  </body>
</html>
