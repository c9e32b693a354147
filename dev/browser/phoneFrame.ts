const MAX_PHONE_WIDTH = 500;

export function isWideWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a frame of phone size, so that the app measures a phone's window. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Stillspring';
  frame.src = window.location.href;
  frame.allow = 'autoplay; screen-wake-lock';
  frame.style.cssText =
    'width:390px;height:min(844px,96vh);border:0;border-radius:36px;box-shadow:0 12px 48px #0003';
  document.body.style.cssText = 'display:grid;place-items:center;background:#E9E5DE';
  document.body.replaceChildren(frame);
}
