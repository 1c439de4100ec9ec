// @ts-check
// Selects a refused participant number, so that the next scan replaces it.

/** @type {HTMLInputElement | null} */
const input = document.querySelector('[data-scanner-input] input');
input?.select();
