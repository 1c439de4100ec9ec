// @ts-check
// The poster's print button and the rotating check-in display.

const RETRY_DELAY_MS = 3000;
const REQUEST_TIMEOUT_MS = 5000;
const COUNTDOWN_INTERVAL_MS = 250;

/** @typedef {{ digits: string, imageUrl: string, rotatesInMs: number }} Code */

/** @param {HTMLElement} display */
function runDisplay(display) {
  const { eventDisplay: url = '', token = '' } = display.dataset;
  const image = /** @type {HTMLImageElement} */ (display.querySelector('figure img'));
  const digits = /** @type {HTMLElement} */ (display.querySelector('figcaption strong'));
  const countdown = /** @type {HTMLProgressElement} */ (display.querySelector('progress'));
  let rotatesAt = 0;

  /** @param {'code' | 'offline' | 'revoked' | 'closed'} state */
  function showState(state) {
    for (const element of display.querySelectorAll('[data-state]')) {
      element.toggleAttribute('hidden', element.getAttribute('data-state') !== state);
    }
  }

  /** @param {Code} code */
  function showCode(code) {
    image.src = code.imageUrl;
    digits.textContent = code.digits;
    rotatesAt = performance.now() + code.rotatesInMs;
    showState('code');
  }

  async function refreshCode() {
    try {
      // Without cookies, so that an unattended display does not keep a staff session alive.
      const response = await fetch(url, {
        method: 'POST',
        credentials: 'omit',
        body: new URLSearchParams({ token }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (response.status === 403 || response.status === 409) {
        showState(response.status === 403 ? 'revoked' : 'closed');
        return;
      }
      /** @type {Code} */
      const code = await response.json();
      showCode(code);
      setTimeout(refreshCode, code.rotatesInMs);
    } catch {
      showState('offline');
      setTimeout(refreshCode, RETRY_DELAY_MS);
    }
  }

  setInterval(
    () => (countdown.value = Math.max(0, rotatesAt - performance.now())),
    COUNTDOWN_INTERVAL_MS,
  );
  refreshCode();
}

function keepScreenAwake() {
  // A browser refuses the lock on low battery; the display works without it.
  navigator.wakeLock?.request('screen').catch(console.warn);
}

async function signOutAndKeepDisplay() {
  const response = await fetch('/console/sign-out', { method: 'POST' });
  if (response.ok) {
    document.querySelector('[data-event-toolbar]')?.remove();
  }
}

document.querySelector('[data-event-print]')?.addEventListener('click', () => window.print());
document.querySelector('[data-event-lock]')?.addEventListener('click', signOutAndKeepDisplay);

/** @type {HTMLElement | null} */
const display = document.querySelector('[data-event-display]');
if (display) {
  runDisplay(display);
  keepScreenAwake();
  // The lock is released whenever the page is hidden.
  document.addEventListener('visibilitychange', () => document.hidden || keepScreenAwake());
}
