export async function fetchJson(path) {
  return (await fetch(path)).json();
}

/** Shows the server's error, if any, and dispatches `statechange`. */
export async function sendAction(method, path, body = {}) {
  const response = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const errorElement = document.getElementById('error');
  errorElement.hidden = response.ok;
  errorElement.textContent = response.ok ? '' : (await response.json()).message;
  document.dispatchEvent(new Event('statechange'));
  return response.ok;
}
