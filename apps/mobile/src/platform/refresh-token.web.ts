import type { RefreshToken } from './refresh-token';

const headers = { 'x-refresh-cookie': '1' };
const heldByTheBrowser = async (): Promise<undefined> => undefined;

export const refreshToken: RefreshToken = {
  headers,
  read: heldByTheBrowser,
  keep: heldByTheBrowser,
  forget: heldByTheBrowser,
  async exchange(endpoint) {
    const body = new URLSearchParams({ grant_type: 'refresh_token' });
    const reply = await (await fetch(endpoint, { method: 'POST', headers, body })).json();
    return reply.error === 'invalid_grant' ? 'refused' : reply;
  },
};
