<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Ukrainian for beginners, from the alphabet to everyday conversation."
    />
    <meta name="color-scheme" content="light dark" />
    <title>Stezhka</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Stezhka needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
