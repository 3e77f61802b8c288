.layer {
  display: grid;
  gap: 0.75rem;
  scroll-margin-top: 1rem;
}
.layer > :not(h2, :has(p, img, .button)) {
  display: none;
}
.grid {
  display: grid;
  grid-template-columns: minmax(0, 1.3fr) minmax(0, 1fr);
  gap: 1rem;
}
/* The ruling shows through wherever the sea has no value. */
.grid img {
  width: 100%;
  height: auto;
  border-radius: 8px;
  background: repeating-linear-gradient(-45deg, var(--ground) 0 5px, var(--line) 5px 7px);
}
.grid dl {
  line-height: 1.25;
}
.grid dt {
  font-size: 0.8125rem;
}
.grid dd + dt {
  margin-top: 0.4rem;
}
main .warning {
  color: var(--warning);
  font-weight: 600;
}
.troubled {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 1rem;
  padding-block: 0.5rem;
}
.troubled span {
  width: 100%;
  padding-top: 0.5rem;
}
.troubled a {
  padding-block: 0.65rem;
  color: inherit;
}
.layer summary {
  padding-block: 0.65rem;
  color: var(--accent);
  cursor: pointer;
}
.layer details p {
  margin-bottom: 0.75rem;
  font:
    0.8125rem/1.4 ui-monospace,
    monospace;
}

@media (min-width: 36rem) {
  .grid {
    grid-template-columns: 16rem minmax(0, 1fr);
  }
}
