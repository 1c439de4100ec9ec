@layer base, layout, components;

@layer components {
  /* A tone class colors the badge, alert, tile or button that it is on. */
  .badge,
  .alert,
  .tile,
  .button {
    --tone: var(--primary);
    --tone-container: var(--primary-container);
  }
  .success {
    --tone: var(--success);
    --tone-container: var(--success-container);
  }
  .warning {
    --tone: var(--warning);
    --tone-container: var(--warning-container);
  }
  .danger {
    --tone: var(--danger);
    --tone-container: var(--danger-container);
  }
  .neutral {
    --tone: var(--text-muted);
    --tone-container: var(--background);
  }

  .card {
    min-width: 0;
    padding: 1rem;
    border-radius: 17px;
    background: var(--surface);
  }
  .card.form,
  .gate > .card {
    padding: 1.5rem;
  }
  .card:not(.stack, .form) > h2 {
    margin-bottom: 0.5rem;
  }

  .stat {
    display: grid;
    align-content: start;
    font-size: 0.875rem;
    color: var(--text-muted);
  }
  .stat strong {
    font-size: 1.875rem;
    font-weight: 600;
    line-height: 1.25;
    color: var(--text);
  }

  .badge {
    display: inline-block;
    padding: 0.1875rem 0.625rem;
    border-radius: 1rem;
    background: var(--tone-container);
    color: var(--tone);
    font-size: 0.8125rem;
    font-weight: var(--weight-medium);
    white-space: nowrap;
  }
  .tile {
    display: grid;
    flex: none;
    place-items: center;
    width: 2.75rem;
    height: 2.75rem;
    border-radius: 0.8125rem;
    background: var(--tone-container);
    color: var(--tone);
  }
  .alert {
    display: flex;
    gap: 0.75rem;
    padding: 0.875rem 1rem;
    border-radius: 0.875rem;
    background: var(--tone-container);
    color: var(--tone);
    overflow-wrap: anywhere;
  }
  .alert > .icon {
    margin-top: 0.0625rem;
  }
  .alert a {
    color: inherit;
    font-weight: var(--weight-medium);
  }
  .empty {
    display: grid;
    justify-items: center;
    gap: 0.625rem;
    padding: 2.5rem 1rem;
    text-align: center;
  }
  .empty p {
    max-width: 32rem;
  }

  .list {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  .list > * + * {
    border-top: 1px solid var(--border);
  }
  .list-row {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    padding: 0.6875rem 0;
    color: inherit;
    text-decoration: none;
  }
  .list-row > div {
    display: grid;
    flex: 1;
    min-width: 0;
  }
  a.list-row:hover {
    color: var(--primary);
  }

  .facts {
    display: grid;
    grid-template-columns: fit-content(45%) minmax(0, 1fr);
    gap: 0.625rem 1.5rem;
  }
  .facts dt {
    color: var(--text-muted);
  }

  dialog {
    width: 28rem;
    padding: 1.5rem;
    border: 0;
    border-radius: 17px;
    background: var(--surface);
    color: inherit;
  }
  dialog::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  @media (width <= 56rem) {
    .card.form {
      padding: 1rem;
    }
  }
  @media print {
    .card {
      border: 1px solid var(--border);
    }
    .stat {
      break-inside: avoid;
    }
  }
}
