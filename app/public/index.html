<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offline Party</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        background: #2c3d5b;
      }
    </style>
  </head>
  <body>
    <noscript>
      앱을 쓰려면 자바스크립트를 켜 주세요.
      <span lang="en">The app needs JavaScript.</span>
    </noscript>
    <div id="root"></div>
  </body>
</html>
