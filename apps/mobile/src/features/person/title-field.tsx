import { TITLES, type Title } from '@airline/domain/trip';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerField, RadioList, Sheet } from '@/ui';
import type { PersonFieldProps } from './fields';
import { useStrings } from './strings';

export function TitleField<Values extends FieldValues>({
  control,
  name,
}: PersonFieldProps<Values>): ReactNode {
  const t = useStrings();
  const { value, onChange } = useController({ control, name }).field;
  const chosen: Title | null = value;
  const [open, setOpen] = useState(false);
  const options = [null, ...TITLES].map((title) => ({ value: title, label: t(title ?? 'noTitle') }));
  return (
    <>
      <PickerField
        label={t('personTitle')}
        value={chosen && t(chosen)}
        placeholder={t('noTitle')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('personTitle')} onClose={() => setOpen(false)}>
        <RadioList
          label={t('personTitle')}
          options={options}
          value={chosen}
          onChange={(title) => {
            onChange(title);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
