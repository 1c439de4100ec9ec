.event-image {
  width: 100%;
  max-width: 24rem;
  aspect-ratio: 16 / 9;
  border-radius: 0.75rem;
  object-fit: cover;
}

.event-toolbar {
  padding: 0.75rem 1.5rem;
  background: var(--surface);
}
.event-toolbar .back-link {
  align-self: center;
  margin: 0;
}

/* The poster and the display are read from a distance. Sizes are in em, so each sets one font size. */
.event-sign {
  display: grid;
  gap: 1.1em;
  background: var(--surface);
}
.event-sign header {
  display: grid;
  gap: 0.5em;
}
.event-sign h1 {
  font-size: 1.9em;
  line-height: 1.2;
}
.event-sign-points {
  padding: 0.35em 1em;
  border-radius: 1.2em;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 1.2em;
  font-weight: 600;
  print-color-adjust: exact;
}
.event-sign figure {
  display: grid;
  justify-items: center;
  gap: 0.4em;
  text-align: center;
}
.event-sign figure img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 17px;
  image-rendering: pixelated;
}
.event-sign figcaption strong {
  display: block;
  font-size: 2.8em;
  font-weight: 600;
  line-height: 1.15;
  letter-spacing: 0.08em;
  font-variant-numeric: tabular-nums;
}
.event-sign ol {
  display: grid;
  gap: 0.3em;
  margin: 0;
  padding-left: 1.5em;
  text-align: left;
}
.event-sign li::marker {
  color: var(--primary);
  font-weight: 600;
}

.event-poster {
  max-width: 210mm;
  margin: 1.5rem auto;
  padding: 14mm;
  border-radius: 17px;
  font-size: 14pt;
  text-align: center;
}
.event-poster,
.event-poster header {
  justify-items: center;
}
.event-poster figure img {
  max-width: 95mm;
}

.event-display {
  grid-template-columns: 1fr 1fr;
  align-content: center;
  column-gap: 3em;
  min-height: 100vh;
  padding: 1.5em 3em;
  font-size: clamp(1rem, 3vmin, 2.5rem);
}
.event-toolbar + .event-display {
  min-height: calc(100vh - 4.25rem);
  border-top: 1px solid var(--border);
}
.event-display header {
  align-self: end;
  justify-items: start;
}
.event-display ol {
  align-self: start;
}
.event-display [data-state] {
  grid-area: 1 / 2 / 3;
  align-self: center;
}
.event-display :is(figure img, progress) {
  width: min(100%, 58vmin);
  accent-color: var(--primary);
}

@media (orientation: portrait) {
  .event-display {
    grid-template-columns: 1fr;
    padding-inline: 1.5em;
  }
  .event-display [data-state] {
    grid-area: auto;
  }
}
@media print {
  .event-poster {
    margin: 0 auto;
    padding: 0;
  }
}
