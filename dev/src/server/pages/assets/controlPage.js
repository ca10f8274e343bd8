// Keeps the panels current, and posts their forms without leaving the page.
const failure = document.querySelector('#failure');
const panelsOf = (page) => [...page.querySelectorAll('section')];
const shown = new Map(panelsOf(document).map((panel) => [panel.id, panel.innerHTML]));

async function show(response) {
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  const focused = document.activeElement.id;
  for (const { id, innerHTML } of panelsOf(new DOMParser().parseFromString(text, 'text/html'))) {
    if (shown.get(id) !== innerHTML) document.getElementById(id).innerHTML = innerHTML;
    shown.set(id, innerHTML);
  }
  if (focused) document.getElementById(focused).focus({ preventScroll: true });
}

document.addEventListener('submit', async (event) => {
  const { target: form, submitter } = event;
  if (form.target) return;
  event.preventDefault();
  if (submitter.ariaBusy || (form.dataset.ask && !confirm(form.dataset.ask))) return;

  submitter.ariaBusy = 'true';
  failure.hidden = true;
  try {
    const body = new URLSearchParams(new FormData(form));
    await show(
      await fetch(form.action, { method: 'POST', headers: { accept: 'text/html' }, body }),
    );
  } catch (error) {
    failure.textContent = error.message;
    failure.hidden = false;
  }
  submitter.ariaBusy = null;
});

setInterval(() => document.hidden || fetch('/').then(show), 2000);
