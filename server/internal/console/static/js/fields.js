// @ts-check
// Protects what is being typed, and reacts to changed fields.

const KEEP_ALIVE_INTERVAL_MS = 5 * 60 * 1000;

let lastRequestTime = Date.now();
let hasUnsavedInput = document.querySelector('form.form [aria-invalid]') !== null;

/** @type {HTMLElement | null} */ (document.querySelector('[aria-invalid]'))?.focus();

document.addEventListener('input', event => {
  if (!(/** @type {Element} */ (event.target).closest('form.form'))) {
    return;
  }
  hasUnsavedInput = true;
  if (Date.now() - lastRequestTime > KEEP_ALIVE_INTERVAL_MS) {
    lastRequestTime = Date.now();
    navigator.sendBeacon('/console/keep-alive');
  }
});

window.addEventListener('beforeunload', event => {
  if (hasUnsavedInput && !document.querySelector('main form[aria-busy="true"]')) {
    event.preventDefault();
  }
});

document.addEventListener('change', event => {
  const input = /** @type {HTMLInputElement} */ (event.target);
  const { maxBytes, tooLarge = '' } = input.dataset;
  // The server would refuse an oversized upload unread, which loses the form's other values.
  if (maxBytes) {
    input.setCustomValidity((input.files?.[0]?.size ?? 0) > Number(maxBytes) ? tooLarge : '');
    input.reportValidity();
  }
});
