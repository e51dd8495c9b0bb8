<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Desk</title>
    <link rel="icon" href="./src/assets/flame.svg" />
  </head>
  <body>
    <div id="desk"></div>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
