import type { PrintedPage } from './print-page';

let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on a page. On the web, expo-print would print the app's screen instead. */
export async function printPage({ name, html }: PrintedPage): Promise<void> {
  // Some browsers return from `print` while their dialog is still open, so a frame stays until the next one.
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name, inert: true });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  lastFrame = frame;
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
