import { ticketSpelling } from '@airline/domain/names';
import { useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { api, unwrap, useAirline, useErrorMessage } from '@/data';
import { useLanguage } from '@/i18n';
import { ErrorState, List, ListRow, PickerField, Sheet, SkeletonCards, Text, TextField } from '@/ui';
import { useDocumentStrings } from './document-strings';

const MAX_SHOWN = 20;

export function NationalityField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (code: string) => void;
}): ReactNode {
  const t = useDocumentStrings();
  const language = useLanguage();
  const messageFor = useErrorMessage();
  const { brand, airports } = useAirline();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const { data, error, refetch } = useQuery({
    queryKey: ['countries', language],
    queryFn: () => unwrap(api.GET('/v1/countries', { params: { query: { language } } })),
    staleTime: Infinity,
  });

  // Before anything is typed, the countries that the airline flies to are the likeliest, and its own the most.
  const search = ticketSpelling(typed);
  const matches = (data?.countries ?? [])
    .filter(({ code, name }) =>
      search
        ? code === search || ticketSpelling(name).includes(search)
        : airports.some(({ country }) => country === code),
    )
    .sort((a, b) => Number(b.code === brand.homeCountry) - Number(a.code === brand.homeCountry));
  const choose = (code: string): void => {
    onChange(code);
    setOpen(false);
  };
  return (
    <>
      <PickerField
        label={t('nationality')}
        value={data?.countries.find(({ code }) => code === value)?.name}
        placeholder={t('chooseCountry')}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={t('chooseCountry')} onClose={() => setOpen(false)}>
        <TextField
          autoFocus
          label={t('searchCountries')}
          icon={Search}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        {!data &&
          (error ? (
            <ErrorState message={messageFor(error)} onRetry={refetch} />
          ) : (
            <SkeletonCards count={1} />
          ))}
        {data && matches.length === 0 && <Text tone="muted">{t('noCountry')}</Text>}
        <List>
          {matches.slice(0, MAX_SHOWN).map(({ code, name }) => (
            <ListRow key={code} title={name} onPress={() => choose(code)} />
          ))}
        </List>
      </Sheet>
    </>
  );
}
