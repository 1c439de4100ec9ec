// @ts-check
// Bulk selection: data-select-all ticks every data-select-row box of its form,
// and a data-requires-selection button is disabled while none is ticked.

/** @param {HTMLInputElement} selectAll */
function bindSelection(selectAll) {
  const controls = /** @type {HTMLInputElement[]} */ ([...(selectAll.form?.elements ?? [])]);
  const rows = controls.filter(control => 'selectRow' in control.dataset);
  const buttons = controls.filter(control => 'requiresSelection' in control.dataset);

  function updateControls() {
    const selectedCount = rows.filter(row => row.checked).length;
    selectAll.checked = selectedCount > 0 && selectedCount === rows.length;
    selectAll.indeterminate = selectedCount > 0 && selectedCount < rows.length;
    buttons.forEach(button => (button.disabled = selectedCount === 0));
  }

  selectAll.addEventListener('change', () => {
    rows.forEach(row => (row.checked = selectAll.checked));
    updateControls();
  });
  rows.forEach(row => row.addEventListener('change', updateControls));
  window.addEventListener('pageshow', updateControls);
  updateControls();
}

for (const selectAll of document.querySelectorAll('[data-select-all]')) {
  bindSelection(/** @type {HTMLInputElement} */ (selectAll));
}
