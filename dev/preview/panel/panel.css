body {
  margin: 0;
  background: #d3d9de;
  color: #191d31;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 20px;
}

iframe {
  width: 390px;
  height: min(844px, calc(100vh - 56px));
  border: 8px solid #191d31;
  border-radius: 40px;
  background: white;
}

aside {
  width: 620px;
  columns: 2 280px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 12px;
  padding: 12px;
  border: 0;
  border-radius: 14px;
  background: white;
  break-inside: avoid;
}

legend {
  float: left;
  width: 100%;
  padding: 0;
  font-weight: 600;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
}

button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #dff2ff;
  color: #0068c9;
  font: inherit;
  cursor: pointer;
}
