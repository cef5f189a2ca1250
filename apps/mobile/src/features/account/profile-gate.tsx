import type { ReactNode } from 'react';
import { ApiError, syncNow, useErrorMessage, useOnline, useProfile, type Profile } from '@/data';
import { SignedIn } from '@/features/itinerary';
import { ErrorState, Screen, SkeletonCards } from '@/ui';

interface ProfileGateProps {
  /** Of the screen that stands in for the children. */
  title: string;
  message?: string;
  children: (profile: Profile) => ReactNode;
}

/** Shows a screen once someone is signed in and their profile has reached the device. */
export function ProfileGate({ children, ...standIn }: ProfileGateProps): ReactNode {
  const profile = useProfile();
  const online = useOnline();
  const messageOf = useErrorMessage();
  return (
    <SignedIn {...standIn}>
      {profile ? (
        children(profile)
      ) : (
        <Screen title={standIn.title} back="/profile">
          {online ? (
            <SkeletonCards count={1} />
          ) : (
            <ErrorState message={messageOf(new ApiError('offline'))} onRetry={syncNow} />
          )}
        </Screen>
      )}
    </SignedIn>
  );
}
