// The real page is made with React. These controls answer a script in the way that its controls do.

export function element(tag, properties = {}, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

/** React notes each value that is assigned to an input, and ignores an event that brings no other. */
function controlledInput(properties, onChange) {
  const input = element('input', properties);
  const native = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value');
  let noted = '';
  Object.defineProperty(input, 'value', {
    get: () => native.get.call(input),
    set(value) {
      noted = value;
      native.set.call(input, value);
    },
  });
  input.addEventListener('input', () => input.value !== noted && onChange(input.value));
  return input;
}

/** Like react-code-input: nine boxes, each of which takes one digit and passes the focus on. */
export function digitBoxes(label) {
  const digits = Array(9).fill('');
  const boxes = digits.map((_, place) =>
    controlledInput({ type: 'tel', ariaLabel: `${label} ${place + 1}` }, (typed) => {
      const entered = [...typed.replace(/\D/g, '')].slice(0, digits.length - place);
      digits.splice(place, Math.max(entered.length, 1), ...(entered.length > 0 ? entered : ['']));
      boxes.forEach((box, index) => (box.value = digits[index]));
      const next = boxes[place + entered.length];
      next?.focus();
      next?.select();
    }),
  );
  return { element: element('div', { className: 'react-code-input' }, ...boxes), read: () => digits.join('') };
}

/** Like react-select: typing keeps the labels that contain the text, and Enter takes the first of them. */
export function searchableSelect(label, options) {
  let chosen;
  let shown = [];
  const value = element('div', { className: 'css-1dimb5e-singleValue' });
  const menu = element('div', { className: 'css-1nmdiq5-menu', id: 'react-select-3-listbox', role: 'listbox' });
  const input = controlledInput({ id: 'react-select-3-input', role: 'combobox', ariaLabel: label }, open);
  const control = element('div', { className: 'css-13cymwt-control' }, value, input);
  const container = element('div', { className: 'css-b62m3t-container' }, control);

  function open(text) {
    input.value = text;
    // React draws after the event, not during it.
    queueMicrotask(() => {
      shown = options.filter((option) => option.label.includes(text.trim().toUpperCase()));
      menu.replaceChildren(...shown.map(optionRow));
      container.append(menu);
    });
  }

  function optionRow(option) {
    const id = `react-select-3-option-${options.indexOf(option)}`;
    return element('div', { id, className: 'css-10wo9uf-option', onclick: () => choose(option) }, option.label);
  }

  function close() {
    input.value = '';
    shown = [];
    menu.remove();
  }

  function choose(option) {
    chosen = option;
    value.textContent = option.label;
    close();
  }

  control.addEventListener('mousedown', () => open(input.value));
  menu.addEventListener('mousedown', (event) => event.preventDefault());
  input.addEventListener('blur', close);
  input.addEventListener('keydown', (event) => {
    if (event.key === 'ArrowDown') open(input.value);
    if (event.key !== 'Enter' || shown.length === 0) return;
    event.preventDefault();
    choose(shown[0]);
  });
  return { element: container, read: () => chosen?.code ?? '' };
}
