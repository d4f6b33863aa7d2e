import type { DevCommands } from '../fakeServices';

/** The browser's dev menu: a drop-down list in the top left corner of the page. */
export function showBrowserMenu(commands: DevCommands): void {
  const menu = document.createElement('select');
  menu.id = 'dev-menu';
  menu.style.cssText = 'position: fixed; top: 0; left: 0; width: 44px; font-size: 9px; opacity: 0.6';
  menu.append(...['Dev', ...Object.keys(commands)].map((title) => new Option(title)));
  menu.addEventListener('change', () => {
    commands[menu.value]();
    menu.selectedIndex = 0;
  });
  document.body.append(menu);
}
