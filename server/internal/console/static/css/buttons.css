@layer base, layout, components;

@layer components {
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 0.5rem;
    min-height: 2.75rem;
    padding: 0.25rem 1.125rem;
    border: 0;
    border-radius: 0.75rem;
    background: var(--tone-container);
    color: var(--tone);
    font-size: 0.9375rem;
    font-weight: var(--weight-medium);
    text-decoration: none;
  }
  /* The tinted fill is too close to the page background. */
  .page-header .button:not(.primary, .quiet) {
    background: var(--surface);
  }
  .button.primary {
    background: var(--tone);
    color: var(--on-primary);
  }
  .button.quiet {
    padding-inline: 0.625rem;
    background: none;
    color: var(--text-muted);
  }
  .button.small {
    min-height: 2.25rem;
    font-size: 0.875rem;
    white-space: nowrap;
  }
  .button .icon {
    width: 1.125rem;
    height: 1.125rem;
  }
  .button:hover {
    box-shadow: inset 0 0 0 10rem rgb(128 128 128 / 12%);
  }
  .button:active {
    scale: 0.98;
  }
  .button:disabled {
    opacity: 0.5;
    cursor: not-allowed;
  }
  [aria-busy='true'] button {
    opacity: 0.6;
    cursor: progress;
  }

  .tabs {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
  }
  .tabs a {
    display: inline-flex;
    align-items: center;
    gap: 0.5rem;
    min-height: 2.5rem;
    padding: 0 1rem;
    border-radius: 1.25rem;
    background: var(--surface);
    color: var(--text);
    font-size: 0.9375rem;
    text-decoration: none;
  }
  .tabs a:hover {
    background: var(--primary-container);
  }
  .tabs a[aria-current] {
    background: var(--primary);
    color: var(--on-primary);
    font-weight: var(--weight-medium);
  }

  .segments {
    display: flex;
    padding: 0.1875rem;
    border-radius: 0.75rem;
    background: var(--background);
  }
  .segments button {
    flex: 1;
    min-width: 0;
    min-height: 2.25rem;
    padding: 0.125rem 0.25rem;
    border: 0;
    border-radius: 0.5625rem;
    background: none;
    color: var(--text-muted);
    font-size: 0.8125rem;
  }
  .segments [aria-pressed='true'] {
    background: var(--surface);
    color: var(--primary);
    font-weight: 600;
  }
}
