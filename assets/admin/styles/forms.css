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
  field-sizing: content;
  height: auto;
  min-height: 9rem;
  max-height: 28rem;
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

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  align-items: start;
  column-gap: 1rem;
  clear: both;
}
.columns > .field {
  padding-top: 1rem;
}
.phones {
  align-items: stretch;
  row-gap: 1rem;
}
.dayOfYear {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.5rem;
}
.dayOfYear legend {
  margin-bottom: 0.25rem;
}
details {
  clear: both;
}
details .columns > .field {
  padding-block: 0 0.75rem;
}
summary,
.links > * {
  padding: 0.7rem 0;
  border: 0;
  background: none;
  text-align: start;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
}
.button[aria-pressed="true"] {
  background: var(--accent);
  color: var(--on-accent);
}
.button:disabled,
:disabled + .button {
  opacity: 0.5;
}

/* The browser's own file button speaks the browser's language, so its label stands in for it. */
.upload {
  position: relative;
  justify-items: start;
}
.upload input[type="file"] {
  position: absolute;
  width: 1px;
  padding: 0;
  opacity: 0;
}
.upload input:focus-visible + label {
  outline: 3px solid var(--accent);
}
#file-areas legend {
  padding-top: 1rem;
}
#file-list {
  max-height: 14rem;
  overflow-y: auto;
}
#file-list .tick {
  padding-block: 0.25rem;
}
#file-list .hint {
  display: block;
}
.photo {
  max-width: 100%;
  max-height: 16rem;
  border-radius: 12px;
}

.chart {
  position: relative;
  margin-block: 0.5rem;
}
#map {
  height: clamp(20rem, 60vh, 32rem);
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--sea);
  font: inherit;
}
#map .maplibregl-ctrl {
  color: #10161d;
  font-size: 0.75rem;
}
#map .maplibregl-ctrl button {
  width: 44px;
  height: 44px;
}
#tool-help:not(:empty) {
  position: absolute;
  inset: 10px 64px auto 10px;
  width: fit-content;
  padding: 0.25rem 0.6rem;
  border-radius: 8px;
  background: var(--ink);
  color: var(--panel);
  font-size: 0.9375rem;
  pointer-events: none;
}
.town {
  font-size: 0.8125rem;
  white-space: nowrap;
  text-shadow:
    0 0 3px var(--land),
    0 0 3px var(--land);
  pointer-events: none;
}
.town::before {
  content: "• ";
}
