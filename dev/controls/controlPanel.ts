/** The container of the dev controls. It is a sibling of `body`, which is the phone's frame. */
export const controlPanel = document.documentElement.appendChild(document.createElement('aside'));
controlPanel.id = 'dev-controls';
