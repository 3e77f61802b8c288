:root {
  color-scheme: light dark;
  --ground: #f2f4f7;
  --panel: #ffffff;
  --ink: #101820;
  --muted: #525d69;
  --line: #d5dae0;
  --outline: #7b8591;
  --accent: #0a5fb4;
  --on-accent: #ffffff;
  --danger: #b3261e;
  --good: #17693a;
  --warning: #8a4b00;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0c1218;
    --panel: #18212b;
    --ink: #eef2f6;
    --muted: #a5b1bd;
    --line: #2e3a47;
    --accent: #6db6ff;
    --on-accent: #06203a;
    --danger: #ff9a91;
    --good: #6fd69a;
    --warning: #ffc069;
  }
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--ink); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
button, input, select, textarea { font: inherit; color: inherit; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 1px; }
a:active, button:active { opacity: 0.7; }

header { background: var(--panel); border-bottom: 1px solid var(--line); }
.bar, nav, main { max-width: 44rem; margin-inline: auto; padding-inline: 1rem; }
.bar { display: flex; align-items: center; gap: 0.75rem; min-height: 3.75rem; }
.brand { flex: 1; font-weight: 700; line-height: 1.2; }
.brand span { display: block; color: var(--muted); font-size: 0.8125rem; font-weight: 400; }
.bar a, .bar button { display: block; min-width: 44px; padding: 0.7rem 0; border: 0; background: none; color: var(--accent); text-decoration: none; cursor: pointer; }
nav { display: flex; }
nav a { flex: auto; padding: 0.7rem 0; border-bottom: 3px solid transparent; color: var(--muted); font-weight: 600; text-align: center; text-decoration: none; }
nav a[aria-current="page"] { border-color: var(--accent); color: var(--accent); }

main, main form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; }
main { padding-block: 1.25rem 3rem; }
h1 { font-size: 1.5rem; line-height: 1.2; }
h2, .panel > legend { font-size: 1.125rem; font-weight: 700; }
.lead, .hint, dt { color: var(--muted); }
.hint, dt { font-size: 0.9375rem; }
dd + dt { margin-top: 0.75rem; }
.written { white-space: pre-wrap; }
.panel, .rows, .notice { padding: 1rem; border: 0; border-radius: 12px; background: var(--panel); }
.notice { border: 1px solid; color: var(--good); font-weight: 600; }
.notice.problem, .error { color: var(--danger); font-weight: 600; }

.rows { padding: 0; list-style: none; }
.rows li + li { border-top: 1px solid var(--line); }
.rows a, .summary { display: grid; justify-items: start; padding: 0.75rem 1rem; color: inherit; text-decoration: none; }
.rows a:hover strong { color: var(--accent); }
.badge { color: var(--warning); font-size: 0.875rem; font-weight: 600; }

fieldset { min-width: 0; padding: 0; border: 0; }
legend { padding: 0; }
.panel > legend { float: left; width: 100%; }
.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 0.25rem; clear: both; padding-top: 1rem; }
.field > label:not(.tick), .field legend { font-weight: 600; }
input:not([type="checkbox"]), select, textarea { width: 100%; min-height: 3rem; padding: 0.6rem 0.75rem; border: 1px solid var(--outline); border-radius: 8px; background: var(--panel); scroll-margin-block: 8rem; }
.field [aria-invalid="true"] { border: 2px solid var(--danger); outline-color: var(--danger); }
textarea { height: 6.5rem; resize: vertical; }
textarea.prose { height: 10rem; }
textarea.code { font-family: ui-monospace, monospace; }
.tick { display: flex; align-items: center; gap: 0.6rem; min-height: 44px; }
.tick input { flex: none; width: 1.375rem; height: 1.375rem; accent-color: var(--accent); }
.months { display: grid; grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr)); }
.choices { display: grid; grid-template-columns: repeat(auto-fill, minmax(8.75rem, 1fr)); column-gap: 0.5rem; line-height: 1.15; }
.rival { max-height: 12rem; overflow: auto; color: var(--warning); }

main .actions { display: flex; flex-wrap: wrap; gap: 0.75rem; }
.button { flex: auto; padding: 0.8rem 1.25rem; border: 1px solid var(--outline); border-radius: 999px; background: var(--panel); color: var(--accent); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button.primary { width: 100%; border-color: var(--accent); background: var(--accent); color: var(--on-accent); }
.button.danger { border-color: currentColor; color: var(--danger); }

@media (min-width: 36rem) {
  .button, .button.primary { flex: none; width: auto; }
}
