import escapeHtml from 'escape-html';

const MESSAGE_LIMIT = 50;

function renderMessage({ to, subject, text, date }, index) {
  return `<article>
<h2><a href="/dev/inbox/${index}">${escapeHtml(subject)}</a></h2>
<small>To ${escapeHtml(to)} at ${date.toLocaleTimeString()}</small>
<pre>${escapeHtml(text)}</pre>
</article>`;
}

/** Lists the latest messages, newest first. Each subject links to the message's HTML version. */
export function renderInboxPage(messages) {
  const articles = messages.map(renderMessage).slice(-MESSAGE_LIMIT).reverse();
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Keyturn development inbox</title>
<style>
body { max-width: 720px; margin: 0 auto; padding: 16px; background: #f4f5f7; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
article { margin-top: 12px; padding: 16px; background: #fff; border: 1px solid #e2e5ea; border-radius: 16px }
h2 { margin: 0; font-size: 18px }
pre { margin-bottom: 0; font: inherit; white-space: pre-wrap }
</style>
<h1>Development inbox</h1>
<p>Every e-mail of this server arrives here. Reload to see new ones.</p>
${articles.join('\n') || '<article>No messages yet. Request a code or send an invite in the app.</article>'}
</html>`;
}
