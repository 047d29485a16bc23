// The page is the same for every file. Nothing of the file is in its markup: its script fetches that.

function policyFor({ host }) {
  // Some versions of Safari match nothing to 'self' in a sandbox.
  const ours = /^[\w.:-]+$/.test(host) ? `'self' ${host}` : "'self'";
  return [
    'sandbox allow-scripts',
    "default-src 'none'",
    "base-uri 'none'",
    `script-src ${ours} 'wasm-unsafe-eval'`,
    `connect-src ${ours}`,
    `style-src ${ours} 'unsafe-inline'`,
    `img-src ${ours} blob: data:`,
    `font-src ${ours} blob: data:`,
    'worker-src blob:',
  ].join('; ');
}

const wordsOf = (t) => ({
  zoomIn: t('previews.zoomIn'),
  zoomOut: t('previews.zoomOut'),
  page: t('previews.page'),
  locked: t('previews.reasons.locked'),
  damaged: t('previews.reasons.damaged'),
});

export function sendShell(req, res, language, t) {
  // It uses no cookie and changes nothing, so a site that framed it would gain nothing over holding its link.
  res.removeHeader('X-Frame-Options');
  // These are about a page's origin, and this one has none.
  res.removeHeader('Origin-Agent-Cluster');
  res.removeHeader('Cross-Origin-Opener-Policy');
  res.set('Content-Security-Policy', policyFor(req)).send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Cadran</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/preview-assets/page/page.css">
<script type="application/json" id="words">${JSON.stringify(wordsOf(t))}</script>
<script type="module" src="/preview-assets/page/main.js"></script>
<header role="status"></header>
<main><div id="scroller" tabindex="0"></div><menu role="toolbar"></menu></main>
<nav role="tablist"></nav>
</html>`);
}
