import type { Page } from './page';

const appName = document.title;

// A live region must be in the page before its text changes.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.ariaLive = 'polite';
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export const page: Page = {
  setTitle(title) {
    document.title = `${title} · ${appName}`;
  },
  setLanguage(language) {
    document.documentElement.lang = language;
  },
  keepForOffline() {
    // Browsers offer service workers only over HTTPS and on localhost.
    if (isSecureContext) void navigator.serviceWorker.register('/sw.js');
  },
  announce(message) {
    liveRegion.textContent = message;
  },
};
