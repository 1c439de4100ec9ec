@layer base, layout, components;

@layer components {
  /* A tone class colors the badge, alert, tile or button that it is on. */
  .badge, .alert, .tile, .button { --tone: var(--primary); --tone-container: var(--primary-container); }
  .success { --tone: var(--success); --tone-container: var(--success-container); }
  .warning { --tone: var(--warning); --tone-container: var(--warning-container); }
  .danger { --tone: var(--danger); --tone-container: var(--danger-container); }
  .neutral { --tone: var(--text-muted); --tone-container: var(--background); }

  .card { min-width: 0; padding: 1rem; border-radius: 17px; background: var(--surface); }
  .card.form, .gate > .card { padding: 1.5rem; }
  .gate > .card { width: 100%; }
  .card:not(.stack, .form) > h2 { margin-bottom: 0.5rem; }

  .stat { display: grid; align-content: start; font-size: 0.875rem; color: var(--text-muted); }
  .stat strong { font-size: 1.875rem; font-weight: 600; line-height: 1.25; color: var(--text); }

  .button {
    display: inline-flex; align-items: center; justify-content: center; gap: 0.5rem;
    min-height: 2.75rem; padding: 0.25rem 1.125rem; border: 0; border-radius: 0.75rem;
    background: var(--tone-container); color: var(--tone);
    font-size: 0.9375rem; font-weight: 500; text-decoration: none;
  }
  .button.primary { background: var(--tone); color: var(--on-primary); }
  .button.quiet { padding-inline: 0.625rem; background: none; color: var(--text-muted); }
  .button.small { min-height: 2.25rem; font-size: 0.875rem; white-space: nowrap; }
  .button .icon { width: 1.125rem; height: 1.125rem; }
  .button:hover { box-shadow: inset 0 0 0 10rem rgb(128 128 128 / 12%); }
  .button:active { scale: 0.98; }
  .button:disabled { opacity: 0.5; cursor: not-allowed; }
  [aria-busy='true'] button { opacity: 0.6; cursor: progress; }

  .badge { display: inline-block; padding: 0.1875rem 0.625rem; border-radius: 1rem; background: var(--tone-container); color: var(--tone); font-size: 0.8125rem; font-weight: 500; white-space: nowrap; }
  .tile { display: grid; flex: none; place-items: center; width: 2.75rem; height: 2.75rem; border-radius: 0.8125rem; background: var(--tone-container); color: var(--tone); }
  .alert { display: flex; gap: 0.75rem; padding: 0.875rem 1rem; border-radius: 0.875rem; background: var(--tone-container); color: var(--tone); overflow-wrap: anywhere; }
  .alert > .icon { margin-top: 0.0625rem; }
  .alert a { color: inherit; font-weight: 500; }
  .empty { display: grid; justify-items: center; gap: 0.625rem; padding: 2.5rem 1rem; text-align: center; }
  .empty p { max-width: 32rem; }

  .tabs { display: flex; flex-wrap: wrap; gap: 0.5rem; }
  .tabs a { display: inline-flex; align-items: center; gap: 0.5rem; min-height: 2.5rem; padding: 0 1rem; border-radius: 1.25rem; background: var(--surface); color: var(--text); font-size: 0.9375rem; text-decoration: none; }
  .tabs a:hover { background: var(--primary-container); }
  .tabs a[aria-current] { background: var(--primary); color: var(--on-primary); font-weight: 500; }

  .segments { display: flex; padding: 0.1875rem; border-radius: 0.75rem; background: var(--background); }
  .segments button { flex: 1; min-width: 0; min-height: 2.25rem; padding: 0.125rem 0.25rem; border: 0; border-radius: 0.5625rem; background: none; color: var(--text-muted); font-size: 0.8125rem; }
  .segments [aria-pressed='true'] { background: var(--surface); color: var(--primary); font-weight: 600; }

  .list { margin: 0; padding: 0; list-style: none; }
  .list > * + * { border-top: 1px solid var(--border); }
  .list-row { display: flex; align-items: center; gap: 0.75rem; padding: 0.6875rem 0; color: inherit; text-decoration: none; }
  .list-row > div { display: grid; flex: 1; min-width: 0; }
  a.list-row:hover { color: var(--primary); }

  .facts { display: grid; grid-template-columns: fit-content(45%) minmax(0, 1fr); gap: 0.625rem 1.5rem; }
  .facts dt { color: var(--text-muted); }

  .table-scroll { position: relative; overflow-x: auto; margin: -0.25rem; padding: 0.25rem; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0.6875rem 0.75rem; text-align: left; }
  th { font-weight: 500; }
  :is(th, td):first-child { padding-left: 0; }
  :is(th, td):last-child { padding-right: 0; }
  thead th { padding-block: 0.5rem; color: var(--text-muted); font-size: 0.875rem; font-weight: 400; white-space: nowrap; }
  tbody tr, tfoot tr { border-top: 1px solid var(--border); }
  tbody:first-child tr:first-child { border-top: 0; }
  tfoot { font-weight: 500; }
  td small, th small { display: block; font-weight: 400; }
  .numeric { text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }
  .cell-select { width: 2rem; }
  .cell-actions { width: 1%; text-align: right; white-space: nowrap; }
  .cell-actions form { display: inline; }
  .cell-actions > * { vertical-align: middle; }
  .cell-actions > * + * { margin-left: 0.375rem; }
  .pager { display: flex; align-items: center; justify-content: center; gap: 1rem; padding-top: 0.75rem; }

  dialog { width: 28rem; padding: 1.5rem; border: 0; border-radius: 17px; background: var(--surface); color: inherit; }
  dialog::backdrop { background: rgb(0 0 0 / 45%); }

  @media (width <= 56rem) {
    .table-scroll table { min-width: 34rem; }
    .card.form { padding: 1rem; }
  }
  @media print {
    .card { border: 1px solid var(--border); }
    .table-scroll { overflow: visible; }
    tr, .stat { break-inside: avoid; }
  }
}
