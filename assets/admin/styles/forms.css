fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}
.panel > legend {
  float: left;
  width: 100%;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.25rem;
  clear: both;
  padding-top: 1rem;
}
.field:first-child {
  padding-top: 0;
}
.field > label:not(.tick),
.field legend {
  font-weight: 600;
}
input:not([type="checkbox"]),
select,
textarea {
  width: 100%;
  min-height: 3rem;
  padding: 0.6rem 0.75rem;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--panel);
  scroll-margin-block: 8rem;
}
.field [aria-invalid="true"] {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}
textarea {
  height: 6.5rem;
  resize: vertical;
}
textarea.prose {
  height: 10rem;
}
textarea.code {
  font-family: ui-monospace, monospace;
}
.tick {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  min-height: 44px;
}
.tick input {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  accent-color: var(--accent);
}
.months {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr));
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.75rem, 1fr));
  column-gap: 0.5rem;
  line-height: 1.15;
}
.rival {
  max-height: 12rem;
  overflow: auto;
  color: var(--warning);
}

main .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}
.button {
  flex: auto;
  padding: 0.8rem 1.25rem;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--panel);
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  width: 100%;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.button.danger {
  border-color: currentColor;
  color: var(--danger);
}

@media (min-width: 36rem) {
  .button,
  .button.primary {
    flex: none;
    width: auto;
  }
}
