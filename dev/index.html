<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Swathmap</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
