@layer base, layout, components;

@layer components {
  .form {
    display: flex;
    flex-direction: column;
    gap: 1.25rem;
  }
  .field {
    display: flex;
    flex-direction: column;
    gap: 0.375rem;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }
  .field > label:not(.choice),
  .field > legend {
    padding: 0;
    font-size: 0.9375rem;
    font-weight: var(--weight-medium);
  }
  .field > legend {
    margin-bottom: 0.375rem;
  }
  .field-pair {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
    gap: 0.75rem 1rem;
  }
  .field-pair > label {
    display: grid;
    gap: 0.25rem;
    align-content: start;
  }
  .field-notes {
    display: grid;
    gap: 0.25rem;
    font-size: 0.875rem;
    color: var(--text-muted);
  }
  .field-notes:empty {
    display: none;
  }
  .field-error {
    display: flex;
    gap: 0.375rem;
    color: var(--danger);
    font-weight: var(--weight-medium);
  }
  .field-error .icon {
    width: 1.125rem;
    height: 1.125rem;
  }

  input:where(:not([type='checkbox'], [type='radio'])),
  select,
  textarea {
    width: 100%;
    min-height: 2.75rem;
    padding: 0.5rem 0.875rem;
    border: 1px solid var(--control-border);
    border-radius: 0.75rem;
    background-color: var(--surface);
  }
  :is(input, select, textarea):focus-visible:not([type='checkbox'], [type='radio']) {
    outline-offset: -1px;
  }
  [aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  ::placeholder {
    color: var(--text-muted);
  }
  textarea {
    resize: vertical;
  }
  select {
    appearance: none;
    padding-right: 2.5rem;
    text-overflow: ellipsis;
    background: var(--surface) no-repeat right 0.75rem center / 1.125rem
      url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%237d8798' stroke-width='2.5' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E");
  }
  input[type='file'] {
    padding: 0.625rem;
    border-style: dashed;
    color: var(--text-muted);
    cursor: pointer;
  }
  ::file-selector-button {
    margin-right: 0.75rem;
    padding: 0.5rem 1rem;
    border: 0;
    border-radius: 0.625rem;
    background: var(--primary-container);
    color: var(--primary);
    font: inherit;
    font-weight: var(--weight-medium);
    cursor: pointer;
  }
  input:is([type='checkbox'], [type='radio']) {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    margin: 0;
    accent-color: var(--primary);
    vertical-align: middle;
    cursor: pointer;
  }
  .choice {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    min-height: 2.25rem;
    cursor: pointer;
  }

  .filters {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 0.75rem;
  }
  .filters .field {
    flex: 0 1 13rem;
  }
  .search {
    position: relative;
    flex: 1 1 12rem;
    max-width: 28rem;
  }
  .search .icon {
    position: absolute;
    top: 0.75rem;
    left: 0.875rem;
    color: var(--text-muted);
    pointer-events: none;
  }
  .search input {
    padding-left: 2.75rem;
  }
}
