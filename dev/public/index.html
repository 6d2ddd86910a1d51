<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yardbook preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout on the phone. Without one, its list measures every row as empty. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        z-index: -1;
      }
      /* The phone neither draws nor focuses a covered screen, tab or segment. */
      [aria-hidden='true'][style*='display: none'],
      [aria-hidden='true'][style*='z-index: -1'],
      [style*='z-index: -1'] > [aria-hidden='true'] {
        content-visibility: hidden;
      }
      /* A multiline field grows with its text on the phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
