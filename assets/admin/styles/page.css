header {
  background: var(--panel);
  border-bottom: 1px solid var(--line);
}
.bar,
nav,
main {
  max-width: 56rem;
  margin-inline: auto;
  padding-inline: 1rem;
}
.bar {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.75rem;
}
.brand {
  flex: 1;
  font-weight: 700;
  line-height: 1.2;
}
.brand span {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.bar a,
.bar button {
  display: block;
  min-width: 44px;
  padding: 0.7rem 0;
  border: 0;
  background: none;
  color: var(--accent);
  text-decoration: none;
  cursor: pointer;
}
nav {
  display: flex;
}
nav a {
  flex: auto;
  padding: 0.7rem 0;
  border-bottom: 3px solid transparent;
  color: var(--muted);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
nav a[aria-current="page"] {
  border-color: var(--accent);
  color: var(--accent);
}

main,
main form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}
main {
  padding-block: 1.25rem 3rem;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2,
.panel > legend {
  font-size: 1.125rem;
  font-weight: 700;
}
.lead,
.hint,
dt {
  color: var(--muted);
}
.hint,
dt {
  font-size: 0.9375rem;
}
dd + dt {
  margin-top: 0.75rem;
}
.written {
  white-space: pre-wrap;
}
.panel,
.rows,
.notice {
  padding: 1rem;
  border: 0;
  border-radius: 12px;
  background: var(--panel);
}
.notice {
  border: 1px solid;
  color: var(--good);
  font-weight: 600;
}
.notice.problem,
.error {
  color: var(--danger);
  font-weight: 600;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows li + li {
  border-top: 1px solid var(--line);
}
.rows a,
.summary {
  display: grid;
  justify-items: start;
  padding: 0.75rem 1rem;
  color: inherit;
  text-decoration: none;
}
.rows a:hover strong {
  color: var(--accent);
}
.badge {
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
.ask {
  border: 2px solid var(--warning);
}
.notice.ask,
.ask > legend {
  color: var(--warning);
}
.notice a {
  color: var(--accent);
}
.stack {
  display: grid;
  align-content: start;
  gap: 0.5rem;
}
.deleted {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  padding-right: 1rem;
}
