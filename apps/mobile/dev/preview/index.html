<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Shelfhop</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */

      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      * {
        scrollbar-width: none;
      }
      /* A browser scrolls an `overflow: hidden` box to a field that takes focus while its sheet opens. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
      input,
      textarea {
        outline: none;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      #root:has(> iframe) {
        align-items: center;
        justify-content: center;
        background: #3a3a42;
      }
      #root > iframe {
        width: 390px;
        height: min(844px, 100dvh - 32px);
        border: 0;
        border-radius: 48px;
        box-shadow: 0 24px 64px #0008;
      }

      /* The safe area library reads its insets from this element. A desktop browser reports none. */
      body > div[style*='safe-area-inset'] {
        padding: 54px 0 28px !important;
      }
      @media (max-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // End-to-end tests set their own server before this script runs.
      window.previewServerUrl ??= 'SERVER_URL';

      // A frame gives the app a phone's window dimensions, which a narrow element would not.
      if (window.innerWidth > 600) {
        const frame = Object.assign(document.createElement('iframe'), {
          title: 'Shelfhop',
          src: location.href,
        });
        document.getElementById('root').append(frame);
      } else {
        const script = Object.assign(document.createElement('script'), {
          src: '/dev/index.bundle?platform=web&dev=true',
        });
        document.body.append(script);
      }
    </script>
  </body>
</html>
