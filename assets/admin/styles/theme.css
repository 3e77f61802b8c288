@font-face {
  font-family: Inter;
  src: url("Inter-Regular.ttf");
  font-display: swap;
}
@font-face {
  font-family: Inter;
  src: url("Inter-SemiBold.ttf");
  font-display: swap;
  font-weight: 600 700;
}

:root {
  color-scheme: light dark;
  --ground: #f1f3f6;
  --panel: #ffffff;
  --ink: #10161d;
  --muted: #525c68;
  --line: #d5dae1;
  --outline: #7b8591;
  --accent: #0a5fcb;
  --on-accent: #ffffff;
  --danger: #b9221b;
  --good: #17692f;
  --warning: #824a00;
  --land: #f3efe4;
  --sea: #bcd7ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #15181d;
    --panel: #23282f;
    --ink: #f0f2f5;
    --muted: #aab3be;
    --line: #363d46;
    --accent: #6db1ff;
    --on-accent: #06182e;
    --danger: #ff8e86;
    --good: #68d687;
    --warning: #ffc15e;
    --land: #30332f;
    --sea: #1c3a56;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 1px;
}
a:active,
button:active {
  opacity: 0.7;
}
