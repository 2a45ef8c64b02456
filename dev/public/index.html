<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Bidstep</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* The body is the phone. Its transform keeps modals, which are fixed, inside it. */
      @media (min-width: 900px) {
        html {
          width: 390px;
          height: min(844px, 100vh - 32px);
          margin: max(16px, 50vh - 422px) 0 0 calc(50vw - 385px);
          background: #c8d2df;
        }
        body {
          transform: translateZ(0);
        }
        #phone,
        [aria-modal] {
          border-radius: 22px;
          overflow: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
