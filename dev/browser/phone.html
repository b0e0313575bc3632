<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Vanround</title>
  </head>
  <body>
    <div id="root">
      <p
        style="
          margin-top: 45vh;
          text-align: center;
          font-family: sans-serif;
          color: #475569;
        "
      >
        Starting Vanround…
      </p>
    </div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
