/** A string child becomes a text node, so a resident's text is never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.flat().filter(Boolean));
  return element;
}

export function createButton(label, onclick) {
  return createElement('button', { type: 'button', onclick }, label);
}

export function createCheckbox(label, checked, onChange) {
  const onchange = (event) => onChange(event.target.checked);
  return createElement(
    'label',
    {},
    createElement('input', { type: 'checkbox', checked, onchange }),
    label,
  );
}

export function createRow(title, details, ...controls) {
  return createElement(
    'div',
    { className: 'row', role: 'group', ariaLabel: title },
    createElement('strong', {}, title),
    createElement('small', {}, details),
    createElement('div', { className: 'controls' }, ...controls),
  );
}

const renderedJsonById = new Map();

/** Replaces an element's children only when `data` changed, which keeps focus and open menus. */
export function renderOnChange(elementId, data, createChildren) {
  const json = JSON.stringify(data);
  if (renderedJsonById.get(elementId) === json) return;
  renderedJsonById.set(elementId, json);
  document.getElementById(elementId).replaceChildren(...createChildren(data));
}
