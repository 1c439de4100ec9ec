@layer base, layout, components;

@layer components {
  .table-scroll {
    position: relative;
    overflow-x: auto;
    margin: -0.25rem;
    padding: 0.25rem;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 0.6875rem 0.75rem;
    text-align: left;
  }
  th {
    font-weight: var(--weight-medium);
  }
  :is(th, td):first-child {
    padding-left: 0;
  }
  :is(th, td):last-child {
    padding-right: 0;
  }
  thead th {
    padding-block: 0.5rem;
    color: var(--text-muted);
    font-size: 0.875rem;
    font-weight: 400;
    white-space: nowrap;
  }
  tbody tr,
  tfoot tr {
    border-top: 1px solid var(--border);
  }
  tbody:first-child tr:first-child {
    border-top: 0;
  }
  tfoot {
    font-weight: var(--weight-medium);
  }
  td small,
  th small {
    display: block;
    font-weight: 400;
  }
  .numeric {
    text-align: right;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .cell-select {
    width: 2rem;
  }
  .cell-actions {
    width: 1%;
    text-align: right;
    white-space: nowrap;
  }
  .cell-actions form {
    display: inline;
  }
  .cell-actions > * {
    vertical-align: middle;
  }
  .cell-actions > * + * {
    margin-left: 0.375rem;
  }
  .pager {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 1rem;
    padding-top: 0.75rem;
  }

  /* Japanese text wraps anywhere, so a squeezed column would be one character wide. */
  @media screen and (width <= 56rem) {
    /* A shadow marks the right edge while columns are hidden beyond it. */
    .table-scroll {
      background:
        linear-gradient(to left, var(--surface) 50%, transparent) right / 3rem 100% no-repeat local,
        linear-gradient(to left, rgb(128 128 128 / 30%), transparent) right / 1rem 100% no-repeat;
    }
    .table-scroll table {
      width: max-content;
      min-width: 100%;
    }
    .table-scroll :is(th, td) {
      max-width: 17rem;
    }
    .table-scroll .cell-actions {
      width: auto;
      max-width: none;
    }
  }
  @media print {
    .table-scroll {
      overflow: visible;
    }
    tr {
      break-inside: avoid;
    }
  }
}
