import type { Installation } from './installation';

export const installation: Installation = {
  serverUrl: location.origin,
  airline: JSON.parse(document.getElementById('airline')?.textContent ?? ''),
};
