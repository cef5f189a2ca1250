import { partyProblems } from '@airline/domain/party';
import { priceBasket } from '@airline/domain/pricing';
import { Redirect, router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { syncNow, useAirline, useOnline, useProfile, useStored, type Profile } from '@/data';
import { EmailField, PhoneField } from '@/features/account';
import { NeedsConnection, SignedIn } from '@/features/itinerary';
import { TotalBar } from '@/features/payment';
import { useSavedPassengers } from '@/features/profile';
import { Button, Card, Checkbox, Notice, Screen, SkeletonCards, Text, toast } from '@/ui';
import { draft, flightDatesOf, useChosenOffers, type Offer } from './draft';
import { fillIn, sameName, saveNewcomers, selfAmong } from './known-people';
import { passengersOf, peopleFor, type PartyForm } from './party-form';
import { PersonCard } from './person-card';
import { Steps } from './steps';
import { useStrings } from './strings';

function FaresTotal({
  control,
  offers,
  children,
}: {
  control: Control<PartyForm>;
  offers: Offer[];
  children: ReactNode;
}): ReactNode {
  const { policy, currency } = useAirline();
  const [departure = ''] = flightDatesOf(offers);
  const passengers = passengersOf(useWatch({ control, name: 'people' }), departure, policy.ages);
  const { totalMinor } = priceBasket({ offers, passengers, extras: [], services: [] }, policy.ages);
  return (
    <TotalBar totalMinor={totalMinor} currency={currency}>
      {children}
    </TotalBar>
  );
}

function firstValues(profile: Profile): PartyForm {
  const earlier = draft.party.get();
  const people = peopleFor(draft.search.get().counts, earlier?.people ?? []);
  if (earlier) return { ...earlier, people };
  const withSelf = people.map((person, at) => (at === 0 ? { ...person, ...selfAmong([], profile) } : person));
  return {
    people: withSelf,
    email: profile.email,
    phone: profile.phone ?? '',
    remember: true,
    checked: false,
  };
}

function PassengersForm({ offers, profile }: { offers: Offer[]; profile: Profile }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const { policy } = useAirline();
  const saved = useSavedPassengers();
  const [defaultValues] = useState(() => firstValues(profile));
  const [problem, setProblem] = useState<string | null>(null);
  const form = useForm({ defaultValues });
  const { control } = form;
  const remember = useController({ control, name: 'remember' }).field;
  const dates = flightDatesOf(offers);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const before = draft.party.get();
          if (JSON.stringify({ ...values, checked: before?.checked }) === JSON.stringify(before)) return;
          setProblem(null);
          void draft.party.set({ ...values, checked: false });
        },
      }),
    [form],
  );

  // Straight after a sign-in, the saved passengers can arrive later than this form.
  const self = selfAmong(saved, profile);
  const completeSelf = useEffectEvent(() => {
    const lead = form.getValues('people.0');
    if (self.dateOfBirth && !lead.dateOfBirth && sameName(lead, self)) fillIn(form, 0, self);
  });
  useEffect(() => completeSelf(), [self.dateOfBirth]);

  function proceed(values: PartyForm): void {
    const party = passengersOf(values.people, dates[0] ?? '', policy.ages);
    const [wrong] = partyProblems(party, dates, policy);
    if (wrong) return setProblem(t(wrong.code, { adults: policy.maxAdults, children: policy.maxChildren }));
    void draft.party.set({ ...values, checked: true });
    router.push('/book/extras');
    if (values.remember) saveNewcomers(party, saved).catch(() => toast(t('notRemembered'), 'warn'));
  }

  const footer = (
    <>
      {problem && <Notice tone="bad" message={problem} />}
      <FaresTotal control={control} offers={offers}>
        <Button label={t('continue')} disabled={!online} onPress={() => void form.handleSubmit(proceed)()} />
      </FaresTotal>
    </>
  );
  return (
    <Screen
      title={t('passengers')}
      back="/book/flights"
      header={<Steps current="passengers" />}
      footer={footer}
    >
      <NeedsConnection />
      {defaultValues.people.map(({ id }, index) => (
        <PersonCard key={id} form={form} index={index} dates={dates} />
      ))}
      <Card>
        <Text variant="heading" heading={2}>
          {t('contact')}
        </Text>
        <EmailField control={control} name="email" hint={t('contactHint')} />
        <PhoneField control={control} name="phone" />
      </Card>
      <Checkbox label={t('remember')} checked={remember.value} onChange={remember.onChange} />
    </Screen>
  );
}

export function PassengersScreen(): ReactNode {
  const t = useStrings();
  const offers = useChosenOffers();
  const profile = useProfile();
  const { counts } = useStored(draft.search);
  // Saved passengers join the sync only once this screen's code has loaded.
  useEffect(() => void syncNow(), []);
  if (!offers) return <Redirect href="/book" />;
  return (
    <SignedIn title={t('passengers')} message={t('signInToBook')}>
      {profile ? (
        <PassengersForm key={Object.values(counts).join()} offers={offers} profile={profile} />
      ) : (
        <Screen title={t('passengers')} back="/book/flights" header={<Steps current="passengers" />}>
          <NeedsConnection />
          <SkeletonCards count={2} />
        </Screen>
      )}
    </SignedIn>
  );
}
