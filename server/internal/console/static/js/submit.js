// @ts-check
// Guards every POST form: asks first when the form or its button has
// data-confirm, and ignores a second submit while the first is in flight.

const dialog = /** @type {HTMLDialogElement} */ (document.getElementById('confirmation'));
const dialogText = /** @type {HTMLElement} */ (document.getElementById('confirmation-text'));
const acceptButton = /** @type {HTMLElement} */ (document.getElementById('confirmation-accept'));

/** @type {HTMLFormElement | null} */
let confirmedForm = null;

/**
 * @param {HTMLFormElement} form
 * @param {HTMLElement | null} submitter
 * @param {string} question
 */
function requestConfirmation(form, submitter, question) {
  dialogText.textContent = question;
  acceptButton.textContent = submitter?.textContent ?? 'OK';
  acceptButton.classList.toggle('danger', submitter?.classList.contains('danger') ?? false);
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'accept') {
      confirmedForm = form;
      form.requestSubmit(submitter);
      confirmedForm = null;
    }
  };
  dialog.showModal();
}

document.addEventListener('submit', event => {
  const form = /** @type {HTMLFormElement} */ (event.target);
  if (form.getAttribute('method') !== 'post' || event.defaultPrevented) {
    return;
  }
  const question = event.submitter?.dataset.confirm ?? form.dataset.confirm;
  if (form.ariaBusy === 'true') {
    event.preventDefault();
  } else if (question && form !== confirmedForm) {
    event.preventDefault();
    requestConfirmation(form, event.submitter, question);
  } else {
    form.ariaBusy = 'true';
  }
});

// Tells the server which page and municipality this tab showed; see request.go.
document.addEventListener('formdata', event => {
  const { url = '', municipality = '' } = document.body.dataset;
  const { formData } = /** @type {FormDataEvent} */ (event);
  if (/** @type {Element} */ (event.target).getAttribute('method') === 'post') {
    formData.set('pageURL', url);
    formData.set('pageMunicipality', municipality);
  }
});

// The back button can restore a page as it was during the submit.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) {
    form.ariaBusy = null;
  }
});
