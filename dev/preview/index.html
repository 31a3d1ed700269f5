<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beatline phone preview</title>
    <link rel="icon" href="./logo.svg" />
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
