import type { ReactNode } from 'react';
import type { Profile } from '@/data';
import { Lead, ProfileGate } from '@/features/account';
import { NeedsConnection } from '@/features/itinerary';
import { Screen } from '@/ui';

interface FormScreenProps {
  title: string;
  lead: string;
  children: (profile: Profile) => ReactNode;
}

/** The frame of a form that changes the account. */
export function FormScreen({ title, lead, children }: FormScreenProps): ReactNode {
  return (
    <ProfileGate title={title}>
      {(profile) => (
        <Screen title={title} back="/profile">
          <NeedsConnection />
          <Lead text={lead} />
          {children(profile)}
        </Screen>
      )}
    </ProfileGate>
  );
}
