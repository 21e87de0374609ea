:root {
  --chrome: #f5f5f5;
  --surface: #ffffff;
  --inset: #f5f5f5;
  --fill: #ebebeb;
  --separator: #00000014;
  --primary: #262626;
  --secondary: #595959;
  --tertiary: #666666;
  --accent: #2563eb;
  --danger: #c81e1e;
  color-scheme: light dark;
}
@media (prefers-color-scheme: dark) {
  :root {
    --chrome: #0c0c0c;
    --surface: #171717;
    --inset: #202020;
    --fill: #262626;
    --separator: #ffffff14;
    --primary: #f5f5f5;
    --secondary: #b5b5b5;
    --tertiary: #969696;
    --accent: #60a5fa;
    --danger: #f87171;
  }
}
body {
  background: var(--chrome);
  color: var(--primary);
  font: 16px/1.5 Geist, system-ui, -apple-system, 'PingFang SC', 'Noto Sans SC', sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
a { color: var(--accent); }
strong { font-weight: 600; }
.mono { display: block; color: var(--tertiary); font: 12px/16px 'Geist Mono', ui-monospace, Menlo, monospace; }
.brand { display: flex; align-items: center; gap: 8px; padding: 16px 8px; }
.brand svg { width: 28px; height: 28px; }
.brand rect { fill: #262626; }
.brand path { stroke: #ffffff; stroke-width: 3.8; stroke-linecap: round; }
.brand circle { fill: #60a5fa; }
