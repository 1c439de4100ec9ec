/* Tokens and element defaults. An area's own file has no layer, so it overrides all of these. */
@layer base, layout, components;

@font-face {
  font-family: Rubik;
  font-weight: 300 900;
  font-display: swap;
  src: url('../fonts/rubik.woff2') format('woff2');
}

@layer base {
  :root {
    color-scheme: light;
    --weight-medium: 500;
    --surface: #fff;
    --background: #ecf1f3;
    --text: #191d31;
    --text-muted: #5a6172;
    --primary: #0068c9;
    --on-primary: #fff;
    --primary-container: #dff2ff;
    --primary-soft: #5dbfff;
    --border: #d9e5f1;
    --control-border: #8590a2;
    --success: #0b7a4b;
    --success-container: #e0f7eb;
    --warning: #8a5200;
    --warning-container: #fff3dc;
    --danger: #c62f2f;
    --danger-container: #fdeeee;
    --gradient: linear-gradient(135deg, #abebeb, #78d0ff 35%, #c8faf2 70%, #c2ebf2);
  }
  /* Japanese system fonts often have no medium weight, and Japanese otherwise wraps inside words. */
  :root:lang(ja) {
    --weight-medium: 600;
    word-break: auto-phrase;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      color-scheme: dark;
      --surface: #252525;
      --background: #171717;
      --text: #fff;
      --text-muted: #aeb6c2;
      --primary: #5dbfff;
      --on-primary: #06243b;
      --primary-container: #313e47;
      --primary-soft: #2d7cb3;
      --border: #3a444c;
      --control-border: #74808c;
      --success: #5bd99a;
      --success-container: #1f3a2d;
      --warning: #ffc861;
      --warning-container: #3d3220;
      --danger: #ff8a8a;
      --danger-container: #432727;
      --gradient: linear-gradient(135deg, #12707a, #0f5c8c 35%, #1b1e24 70%, #1f2929);
    }
  }
  *,
  ::before,
  ::after {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    overflow-wrap: break-word;
    font:
      1rem/1.4 Rubik,
      'Hiragino Sans',
      'Yu Gothic UI',
      'Noto Sans CJK JP',
      system-ui,
      sans-serif;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd,
  figure {
    margin: 0;
  }
  h1 {
    font-size: 1.5rem;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  h2 {
    font-size: 1.125rem;
    font-weight: var(--weight-medium);
  }
  h3 {
    font-size: 1rem;
    font-weight: var(--weight-medium);
  }
  strong {
    font-weight: var(--weight-medium);
  }
  small {
    font-size: 0.875rem;
    color: var(--text-muted);
  }
  code {
    font-family: ui-monospace, Consolas, monospace;
    overflow-wrap: anywhere;
  }
  a {
    color: var(--primary);
    text-underline-offset: 0.15em;
  }
  button,
  input,
  select,
  textarea {
    font: inherit;
    color: inherit;
  }
  button,
  summary {
    cursor: pointer;
  }
  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }
  [hidden] {
    display: none !important;
  }
  .icon {
    width: 1.25rem;
    height: 1.25rem;
    flex: none;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  @media print {
    body {
      background: none;
    }
    .no-print {
      display: none !important;
    }
  }
}

.muted {
  color: var(--text-muted);
}
.center {
  text-align: center;
}
.nowrap {
  white-space: nowrap;
}
.prose {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
