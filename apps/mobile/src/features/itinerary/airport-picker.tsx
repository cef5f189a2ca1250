import type { Airport } from '@airline/domain/airport';
import { searchAirports } from '@airline/domain/airport-search';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useAirline } from '@/data';
import { announce, Badge, List, ListRow, Notice, PickerField, Sheet, TextField, type Glyph } from '@/ui';
import { useStrings } from './strings';

/** A large network is narrowed by typing, not by scrolling. */
const MOST_SHOWN = 40;

interface AirportSheetProps {
  visible: boolean;
  title: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

/** The caller closes it, and so can lead straight on to the next choice. */
export function AirportSheet({ visible, title, onSelect, onClose }: AirportSheetProps): ReactNode {
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <AirportSearch key={title} onSelect={onSelect} />
    </Sheet>
  );
}

function AirportSearch({ onSelect }: Pick<AirportSheetProps, 'onSelect'>): ReactNode {
  const t = useStrings();
  const { airports } = useAirline();
  const [typed, setTyped] = useState('');
  const found: Airport[] = searchAirports(airports, typed);
  const search = (text: string): void => {
    setTyped(text);
    announce(t('airportsFound', { count: searchAirports(airports, text).length }));
  };
  return (
    <>
      <TextField
        autoFocus
        label={t('searchAirports')}
        icon={Search}
        value={typed}
        maxLength={100}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        onChangeText={search}
        onSubmitEditing={() => typed.trim() && found[0] && onSelect(found[0].code)}
      />
      {found.length === 0 && <Notice message={t('noAirports')} />}
      <List>
        {found.slice(0, MOST_SHOWN).map(({ code, city, name }) => (
          <ListRow
            key={code}
            title={city}
            subtitle={name}
            trailing={<Badge label={code} />}
            onPress={() => onSelect(code)}
          />
        ))}
      </List>
    </>
  );
}

interface AirportFieldProps {
  label: string;
  /** An IATA code. */
  value: string | null;
  icon?: Glyph;
  error?: string;
  onChange: (code: string) => void;
}

export function AirportField({ label, value, icon, error, onChange }: AirportFieldProps): ReactNode {
  const t = useStrings();
  const [open, setOpen] = useState(false);
  const airport = useAirline().airports.find(({ code }) => code === value);
  const select = (code: string): void => {
    setOpen(false);
    onChange(code);
  };
  return (
    <>
      <PickerField
        label={label}
        value={airport ? `${airport.city} (${airport.code})` : value}
        placeholder={t('chooseAirport')}
        icon={icon}
        error={error}
        onPress={() => setOpen(true)}
      />
      <AirportSheet visible={open} title={label} onSelect={select} onClose={() => setOpen(false)} />
    </>
  );
}
