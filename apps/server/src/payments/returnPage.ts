/** Seen for a moment, if at all. It claims no outcome, since anyone can reach it. */
export const returnPage = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Checking your payment</title>
<style>
  body { display: grid; place-content: center; min-height: 90vh; margin: 0 24px; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  h1 { margin: 0; font-size: 20px }
</style>
<main>
  <h1>Checking your payment</h1>
  <p>The app will show the result. You can close this page.</p>
</main>
</html>`;
