import { settings } from './settings';

/** Calls one of the fake server's /dev routes. */
export const controlServer = async (route, body) => {
  const reply = await fetch(`${settings.catalogUrl}/dev/${route}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error((await reply.json()).message);
};
