import { TITLES } from '@airline/domain/trip';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PickerField, RadioList, Sheet } from '@/ui';
import type { PersonProps } from './person-notes';
import { useStrings } from './strings';

export function TitleField({ form: { control }, index }: PersonProps): ReactNode {
  const t = useStrings();
  const { value, onChange } = useController({ control, name: `people.${index}.title` }).field;
  const [open, setOpen] = useState(false);
  const options = [null, ...TITLES].map((title) => ({ value: title, label: t(title ?? 'noTitle') }));
  return (
    <>
      <PickerField
        label={t('personTitle')}
        value={value && t(value)}
        placeholder={t('noTitle')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('personTitle')} onClose={() => setOpen(false)}>
        <RadioList
          label={t('personTitle')}
          options={options}
          value={value}
          onChange={(title) => {
            onChange(title);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
