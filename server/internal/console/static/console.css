* { box-sizing: border-box; }
body { display: flex; min-height: 100vh; margin: 0; font-size: 15px; }
p { margin: 0; }
h1 { margin: 0 8px 16px; font-size: 28px; font-weight: 600; line-height: 34px; letter-spacing: -0.02em; }
h2 { margin: 24px 8px 8px; color: var(--secondary); font-size: 13px; font-weight: 500; }

nav { position: sticky; top: 0; display: flex; flex: none; flex-direction: column; gap: 2px; width: 232px; height: 100vh; padding: 8px 12px 16px; }
nav > a { padding: 11px 12px; border-radius: 10px; color: var(--secondary); font-weight: 500; text-decoration: none; }
nav > a:hover { background: var(--fill); }
nav > a[aria-current] { background: var(--surface); box-shadow: 0 0 0 1px var(--separator); color: var(--primary); }
nav > form { display: flex; align-items: center; justify-content: space-between; gap: 8px; margin-top: auto; padding-left: 12px; }
main { flex: 1; min-width: 0; max-width: 800px; margin: 0 auto; padding: 32px 16px; }

.rows, .messages { margin: 0; padding: 0; border-radius: 16px; background: var(--surface); box-shadow: 0 0 0 1px var(--separator); list-style: none; overflow: hidden; }
.rows > li + li { border-top: 1px solid var(--separator); }
.row { display: flex; align-items: center; gap: 16px; padding: 14px 16px; color: inherit; text-decoration: none; }
a.row:hover, summary.row:hover { background: var(--inset); cursor: pointer; }
.row > div { flex: 1; min-width: 0; }
.row img { display: block; width: 64px; height: 96px; border-radius: 8px; background: var(--inset); object-fit: cover; }
.excerpt { overflow: hidden; color: var(--tertiary); font-size: 14px; text-overflow: ellipsis; white-space: nowrap; }
.text { margin-bottom: 4px; white-space: pre-wrap; }
.note { margin: -12px 8px 16px; color: var(--secondary); }
.empty { padding: 40px 16px; color: var(--tertiary); text-align: center; }
.older { padding: 12px; text-align: center; }
.edit { color: var(--accent); font-weight: 500; }
.error { color: var(--danger); }

.messages { display: flex; flex-direction: column; gap: 8px; min-height: 240px; padding: 16px; }
.message { align-self: flex-start; max-width: 75%; padding: 10px 14px; border-radius: 16px; background: var(--inset); }
.from-operator { align-self: flex-end; background: var(--primary); color: var(--surface); }
.from-operator .mono { color: inherit; opacity: 0.7; }
.answer { display: flex; align-items: flex-end; gap: 8px; margin-top: 16px; }
.answer label { flex: 1; }

label { display: grid; gap: 4px; color: var(--secondary); font-size: 13px; font-weight: 500; }
input, textarea, button { min-height: 44px; border-radius: 10px; font: inherit; font-size: 15px; }
input, textarea { width: 100%; padding: 10px 12px; border: 1px solid var(--separator); background: var(--surface); color: var(--primary); font-weight: 400; resize: vertical; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: -1px; }
button { padding: 0 16px; border: 0; background: var(--primary); color: var(--surface); font-weight: 500; cursor: pointer; }
button:focus-visible { outline-offset: 2px; }
button:active { transform: scale(0.96); }
button.secondary { background: var(--fill); color: var(--primary); }

.perk { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; padding: 16px; }
.perk .wide { grid-column: 1 / -1; }
.sign-in { display: grid; gap: 16px; max-width: 340px; margin: 12vh auto; }
.sign-in .brand, .sign-in h1 { margin: 0; padding: 0; }

@media (max-width: 700px) {
  body { display: block; }
  nav { position: static; flex-flow: row wrap; width: auto; height: auto; padding-bottom: 0; }
  nav .brand { width: 100%; }
  main { padding: 16px 8px; }
}
