/** Seen for a moment, if at all. It claims no outcome, since anyone can reach it. */
export const returnPage = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Go back to the app</title>
<style>
  body { display: grid; place-content: center; min-height: 90vh; margin: 0 24px; font: 16px/1.5 system-ui, sans-serif; text-align: center; background: #fafafa; color: #111827 }
  svg { padding: 16px; border-radius: 50%; background: #10b9811f; color: #047857 }
  h1 { margin: 12px 0 0; font-size: 22px; line-height: 1.3 }
  p { max-width: 20em; margin: 8px 0 0; opacity: 0.75 }
  @media (prefers-color-scheme: dark) {
    body { background: #0a0e1a; color: #fafafa }
    svg { color: #34d399 }
  }
</style>
<main>
  <svg width="32" height="32" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" aria-hidden="true"><rect x="6" y="2" width="12" height="20" rx="3"/><path d="M11 18h2"/></svg>
  <h1>Go back to the app</h1>
  <p>It will show the result of your payment. You can close this page.</p>
  <p lang="hi">ऐप पर वापस जाएँ। पेमेंट का नतीजा वहीं दिखेगा।</p>
</main>
</html>`;
