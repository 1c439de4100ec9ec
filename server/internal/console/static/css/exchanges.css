@layer base, layout, components;

@layer components {
  .gift-code,
  .gift-code-sample,
  .code-fields input[type='text'] {
    font-family: ui-monospace, monospace;
  }
  .gift-code,
  .code-fields .choice {
    overflow-wrap: anywhere;
  }
  .gift-code {
    font-size: 1.0625rem;
  }
  .gift-code-sample {
    margin: 0;
    padding: 0.75rem;
    overflow-x: auto;
    border-radius: 0.75rem;
    background: var(--background);
    font-size: 0.875rem;
  }
  .code-fields > legend {
    font-weight: 600;
  }
  .code-fields > legend > span {
    display: block;
    font-weight: 400;
  }
  .cell-name {
    min-width: 9rem;
  }
  .stock-note {
    display: block;
    text-align: right;
  }
  .participant-search {
    flex: 1 1 24rem;
  }
}
