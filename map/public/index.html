<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file:; font-src data:; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Uferbuch</title>
    <link rel="stylesheet" href="map.css" />
  </head>
  <body>
    <div id="map"></div>
    <script src="map.js"></script>
  </body>
</html>
