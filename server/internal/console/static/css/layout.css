@layer base, layout, components;

@layer layout {
  .stack {
    display: flex;
    flex-direction: column;
    gap: 1rem;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.75rem;
  }
  .row.end {
    justify-content: flex-end;
  }
  .row.spread {
    justify-content: space-between;
  }
  .grid {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
    gap: 1rem;
  }
  .columns {
    display: grid;
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
    gap: 1rem;
    align-items: start;
  }
  .columns.even {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .narrow {
    max-width: 48rem;
  }

  .workspace {
    display: grid;
    grid-template-columns: 15rem minmax(0, 1fr);
    min-height: 100vh;
    background: linear-gradient(to right, var(--surface) 15rem, transparent 15rem);
  }
  .workspace > main {
    width: 100%;
    max-width: 90rem;
    padding: 1.625rem 1.875rem 3rem;
  }
  .page-header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0.75rem;
    min-height: 2.75rem;
  }
  .back-link {
    display: inline-flex;
    align-items: center;
    align-self: start;
    gap: 0.25rem;
    margin: -0.5rem 0 -0.75rem -0.375rem;
    padding: 0.375rem 0;
    text-decoration: none;
  }
  .skip-link:not(:focus) {
    translate: 0 -5rem;
  }
  .skip-link {
    position: fixed;
    top: 0.5rem;
    left: 0.5rem;
    z-index: 1;
  }

  .gate {
    display: grid;
    place-content: center;
    grid-template-columns: minmax(0, 27rem);
    min-height: 100vh;
    padding: 1rem;
    background: var(--gradient);
  }

  .brand {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    line-height: 1.25;
  }
  .brand > div {
    display: grid;
    min-width: 0;
    margin-right: auto;
  }
  .brand strong {
    font-size: 1.125rem;
  }
  .brand span {
    font-size: 0.875rem;
    color: var(--text-muted);
  }

  .sidebar {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    height: 100vh;
    overflow-y: auto;
    background: var(--surface);
  }
  .sidebar .brand {
    padding: 1.5rem 1.5rem 1.25rem;
  }
  .menu {
    flex-direction: column;
    gap: 0.75rem;
    margin: 0;
    padding: 0 0.75rem 0.75rem;
    border: 0;
    background: var(--surface);
    color: inherit;
  }
  .menu nav a,
  .member {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 2.6875rem;
    padding: 0.25rem 0.75rem;
    border-radius: 0.75rem;
    color: var(--text-muted);
    text-decoration: none;
  }
  .menu nav a:hover,
  .member:hover {
    background: var(--background);
  }
  .menu nav a[aria-current] {
    background: var(--primary-container);
    color: var(--primary);
    font-weight: var(--weight-medium);
  }
  .menu nav .badge {
    margin-left: auto;
  }
  .sidebar-footer {
    margin-top: auto;
    padding-top: 0.75rem;
    border-top: 1px solid var(--border);
  }
  .sidebar-footer .row {
    gap: 0;
  }
  .member span {
    display: grid;
    line-height: 1.25;
    color: var(--text);
    overflow-wrap: anywhere;
  }

  @media (width > 56rem) {
    .menu {
      position: static;
      display: flex;
      flex: 1;
      width: auto;
      overflow: visible;
    }
    .menu-button {
      display: none !important;
    }
  }
  @media (width <= 70rem) {
    .columns,
    .columns.even {
      grid-template-columns: minmax(0, 1fr);
    }
  }
  @media screen and (width <= 56rem) {
    .workspace {
      display: block;
      background: none;
    }
    .workspace > main {
      padding: 1rem 1rem 2rem;
    }
    .sidebar {
      position: static;
      height: auto;
    }
    .sidebar .brand {
      padding: 0.75rem 1rem;
    }
    .menu:popover-open {
      display: flex;
      inset: 0 auto 0 0;
      width: 17rem;
      height: auto;
      padding-top: 1rem;
    }
    .menu::backdrop {
      background: rgb(0 0 0 / 45%);
    }
  }
  @media print {
    .workspace {
      display: block;
      background: none;
    }
    .workspace > main {
      padding: 0;
    }
  }
}
