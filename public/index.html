<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #stalled {
        position: fixed;
        inset: 40% 0 auto;
        padding: 16px;
        font:
          16px/24px system-ui,
          sans-serif;
        text-align: center;
        animation: wait 4s step-end;
      }
      @keyframes wait {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- The app removes this, so it is seen only while one of the first scripts has not come. -->
    <main id="stalled">
      <p lang="en">Cadran has not started yet. Check your connection, then <a href="">try again</a>.</p>
      <p lang="fr">Cadran n’a pas encore démarré. Vérifiez votre connexion, puis <a href="">réessayez</a>.</p>
      <noscript>Cadran needs JavaScript. <span lang="fr">Cadran a besoin de JavaScript.</span></noscript>
    </main>
  </body>
</html>
