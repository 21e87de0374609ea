body {
  max-width: 720px;
  margin: 0 auto;
  padding: 0 8px;
}
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round; }

.brand span { margin-left: auto; color: var(--tertiary); font-size: 13px; }

.card { padding: 20px 16px 16px; border-radius: 16px; background: var(--surface); box-shadow: 0 0 0 1px var(--separator); }
.card > h1 { margin: 0; max-width: 100%; font-size: 22px; font-weight: 600; line-height: 28px; letter-spacing: -0.01em; }
.card > h2 { margin: 24px 0 8px; color: var(--secondary); font-size: 13px; font-weight: 500; }
.sender { display: flex; align-items: center; gap: 12px; margin-top: 16px; font-size: 15px; }
.sender div { min-width: 0; }
.avatar, .tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; }
.avatar { border-radius: 50%; background: var(--fill); color: var(--secondary); font-weight: 500; }
.details { margin: 12px 0 16px; padding-bottom: 16px; border-bottom: 1px solid var(--separator); font-size: 13px; }
.details p { margin: 2px 0 0; }
.details span { color: var(--tertiary); }
.notice { display: flex; align-items: center; justify-content: space-between; gap: 12px; margin: 0 0 16px; padding: 4px 12px; border-radius: 10px; background: var(--inset); color: var(--secondary); font-size: 13px; }
.notice a { flex: none; font-weight: 500; line-height: 44px; text-decoration: none; }

/* Containment keeps the mail's own styles from drawing over the page. */
.body { contain: content; overflow-x: auto; }
.body.own-colors { margin: 0 -8px; padding: 8px; --accent: #2563eb; --secondary: #595959; --separator: #00000014; border-radius: 10px; background: #ffffff; color: #262626; color-scheme: light; }
.body > :first-child { margin-top: 0; }
.body * { box-sizing: border-box; min-width: 0 !important; max-width: 100%; }
.body img { height: auto; }
.body pre { white-space: pre-wrap; }
.body blockquote { margin: 12px 0; padding-left: 12px; border-left: 2px solid var(--separator); color: var(--secondary); }

.file { display: flex; align-items: center; gap: 12px; margin-top: 8px; padding: 8px 16px 8px 8px; border-radius: 12px; background: var(--inset); color: inherit; text-decoration: none; }
.file .name { flex: 1; min-width: 0; font-size: 15px; font-weight: 500; line-height: 20px; }
.file:active, .button:active { opacity: 0.7; }
.tile { border-radius: 10px; background: #2563eb1a; color: var(--accent); font-size: 11px; font-weight: 600; }

.centered { display: flex; flex-direction: column; align-items: center; gap: 8px; padding: 56px 24px; text-align: center; }
.centered .tile { width: 64px; height: 64px; margin-bottom: 8px; border-radius: 16px; font-size: 16px; }
.centered .muted { background: var(--fill); color: var(--secondary); }
.centered .tile .icon { width: 28px; height: 28px; }
.centered p { max-width: 320px; margin: 0; color: var(--secondary); font-size: 15px; }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; max-width: 320px; min-height: 48px; margin-top: 16px; border-radius: 12px; background: var(--primary); color: var(--surface); font-weight: 500; text-decoration: none; }
.button + p { margin-top: 8px; color: var(--tertiary); font-size: 13px; }

body > footer { padding: 16px 16px 32px; color: var(--tertiary); font-size: 13px; text-align: center; }
body > footer p { margin: 4px 0; }

@media (min-width: 600px) {
  .card:not(.centered) { padding: 32px; }
}
