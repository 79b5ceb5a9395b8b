<!doctype html>
<!-- Replaces Expo's own template, whose style reset stops pages from scrolling. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Asset Tracking</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Crect width='16' height='16' rx='4' fill='%231d5bd8'/%3E%3Cpath fill='%23fff' d='M3 4h2v8H3zm3 0h1v8H6zm2 0h3v8H8zm4 0h1v8h-1z'/%3E%3C/svg%3E"
    />
  </head>
  <body>
    <noscript>Turn on JavaScript to use Asset Tracking.</noscript>
    <div id="root"></div>
  </body>
</html>
