import type { DeviceLog, FakeDevice, SharedItem } from '../device';

const BANNER_DURATION_MS = 5000;
const FONT = 'font: 15px/1.35 system-ui, sans-serif; color: #f5f5f5;';
const BANNER_STYLE = `${FONT} position: fixed; z-index: 1000; top: 8px; left: 8px; right: 8px; max-width: 420px;
  margin: auto; padding: 12px 16px; border: 0; border-radius: 18px; text-align: left; background: #2c2c2ef5;
  box-shadow: 0 8px 24px #0004; overflow-wrap: anywhere; cursor: pointer`;
const SHEET_STYLE = `${FONT} width: min(840px, 92vw); padding: 12px; border: 0; border-radius: 18px;
  box-sizing: border-box; background: #2c2c2e; overflow-wrap: anywhere`;
const BUTTON_STYLE = `${FONT} flex: 1; height: 44px; border: 0; border-radius: 12px; background: #48484a`;
const FRAME_STYLE = 'width: 100%; height: 66vh; margin-top: 12px; border: 0; background: white';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createButton(label: string, onclick: () => void): HTMLButtonElement {
  return Object.assign(createElement('button', BUTTON_STYLE, label), { onclick });
}

function showBanner(title: string, body: string, onTap?: () => void): void {
  const banner = createElement('button', BANNER_STYLE, createElement('b', 'display: block', title), body);
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

function showSheet(title: string, content: HTMLElement, actionButton: HTMLButtonElement): void {
  const sheet = createElement('dialog', SHEET_STYLE, createElement('b', '', title), content);
  const closeButton = createButton('Close', () => sheet.close());
  sheet.append(createElement('div', 'display: flex; gap: 8px; margin-top: 12px', actionButton, closeButton));
  sheet.onclose = () => sheet.remove();
  document.body.append(sheet);
  sheet.showModal();
}

function showSharedItem(item: SharedItem): void {
  if (item.kind === 'text') {
    const copyButton = createButton('Copy', () => void navigator.clipboard.writeText(item.text));
    showSheet('Share', createElement('p', 'white-space: pre-wrap', item.text), copyButton);
  } else if (item.kind === 'pdf') {
    const frame = Object.assign(createElement('iframe', FRAME_STYLE), { srcdoc: item.html });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    const printButton = createButton('Print', () => frame.contentWindow?.print());
    showSheet(item.fileName, frame, printButton);
  } else {
    const link = Object.assign(createElement('a', ''), { href: item.uri, download: item.file.name });
    const content =
      item.kind === 'preview'
        ? Object.assign(createElement('iframe', FRAME_STYLE), { src: item.uri })
        : createElement('p', '', item.file.mimeType);
    const saveButton = createButton('Save', () => link.click());
    showSheet(item.file.name, content, saveButton);
  }
}

/** Draws what the operating system would show for each new entry of the device log. */
export function mountSystemUi(device: FakeDevice): void {
  function subscribeToLog<Key extends keyof DeviceLog>(
    key: Key,
    showEntry: (entry: DeviceLog[Key][number]) => void,
  ) {
    device.store.subscribe((state, previousState) => {
      if (state.isSystemUiVisible) {
        state[key].slice(previousState[key].length).forEach((entry) => showEntry(entry));
      }
    });
  }

  subscribeToLog('presentedNotifications', (notification) =>
    showBanner(notification.title, notification.body, () => device.tapNotification(notification)),
  );
  subscribeToLog('sharedItems', showSharedItem);
  subscribeToLog('openedUrls', (url) => showBanner('A phone opens', url));
  subscribeToLog('openedSettings', (screen) =>
    showBanner('A phone opens', `The system's ${screen} settings`),
  );
}
