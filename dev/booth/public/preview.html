<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Cueslip booth preview</title>
    <link rel="icon" href="data:,">
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; font-synthesis: none; }
      #root { display: flex; }
      :lang(ko) { word-break: keep-all; }
      dialog[open] { display: grid; gap: 16px; font: 15px system-ui; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/booth/preview-entry.bundle?platform=web&dev=true"></script>
  </body>
</html>
