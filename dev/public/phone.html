<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wayfellow preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="phone.css" />
  </head>
  <body>
    <!-- The frame gives the app a window of a phone's size. Its script fills in the rest. -->
    <div id="phone">
      <iframe title="Wayfellow" src="/"></iframe>
      <div id="system-ui"></div>
    </div>
    <aside id="controls" aria-label="Simulated phone">Bundling the app…</aside>
  </body>
</html>
