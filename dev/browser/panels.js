const frame = window.parent.document;

const element = (tag, properties) =>
  Object.assign(frame.createElement(tag), properties);

/**
 * Shows beside the phone's frame what a phone would show outside the app. Each line is a text,
 * or a `{title, onPress}` button. It replaces the panel with the same title.
 */
export const showPanel = (title, lines) => {
  const id = `panel-${title}`;
  const panel =
    frame.getElementById(id) ?? element('section', { id, ariaLabel: title });
  panel.replaceChildren(
    element('h2', { textContent: title }),
    ...lines.map(line =>
      line.onPress
        ? element('button', { textContent: line.title, onclick: line.onPress })
        : element('p', { textContent: line }),
    ),
  );
  if (!panel.isConnected) {
    // On top, where a dialer or a route is seen as it opens.
    const panels = frame.getElementById('panels');
    panels?.insertBefore(panel, panels.querySelector('section'));
  }
};
