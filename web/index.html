<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stepwright preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #0c1717;
        overflow: hidden;
      }
      #root {
        display: flex;
        margin: 0 auto;
        max-width: 480px;
        overflow: hidden;
      }
      /* A phone in landscape. */
      @media (max-height: 480px) {
        #root {
          max-width: none;
        }
      }
      input,
      textarea {
        outline: none;
      }
      #dev-panel {
        position: fixed;
        inset: 0 0 0 auto;
        width: 250px;
        padding: 8px;
        overflow: auto;
        color: #e8f1f1;
        color-scheme: dark;
        font: 13px Inter-Regular;
      }
      #dev-panel fieldset {
        display: grid;
        gap: 6px;
        min-width: 0;
        margin-bottom: 8px;
        border: 1px solid #2b4040;
        border-radius: 8px;
      }
      #dev-panel label {
        display: flex;
        align-items: center;
        justify-content: space-between;
      }
      #dev-panel select,
      #dev-panel label input {
        max-width: 120px;
      }
      #dev-panel fieldset > input {
        min-width: 0;
      }
      @media (max-width: 1020px) {
        #dev-panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-panel" aria-label="Dev panel"></aside>
  </body>
</html>
