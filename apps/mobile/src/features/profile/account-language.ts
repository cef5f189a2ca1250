import { api, isSignedIn, onSignOut, onSynced, saveProfile, unwrap } from '@/data';
import { language } from '@/i18n';

let told: string | null = null;

/** Alerts and e-mails follow the app's language. It is told once a launch, so two devices do not take turns. */
async function tellServer(): Promise<void> {
  const current = language.get();
  if (told === current || !isSignedIn()) return;
  try {
    await saveProfile(await unwrap(api.PATCH('/v1/profile', { body: { language: current } })));
    told = current;
  } catch {
    // The next sync tries again.
  }
}

onSynced(tellServer);
language.subscribe(tellServer);
onSignOut(() => (told = null));
