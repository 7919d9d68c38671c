<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Honulog preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <iframe title="Honulog" src="./app.html" width="390" height="844"></iframe>
  </body>
</html>
