import {
  cardBrand,
  formatCardNumber,
  parseCard,
  type CardProblems,
  type TypedCard,
} from '@airline/domain/card';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAirline } from '@/data';
import { Card, Notice, Row, Text } from '@/ui';
import { FormField } from '@/ui/form-field';
import { useStrings } from './strings';

export type CardForm = UseFormReturn<Record<keyof TypedCard, string>>;

/** A number pad has no slash, so four digits get theirs by themselves. */
function withSlash(typed: string): string {
  return typed.replace(/^(0[1-9]|1[0-2])(\d+)$/, '$1/$2');
}

export function CardFields({ form, onSubmit }: { form: CardForm; onSubmit: () => void }): ReactNode {
  const t = useStrings();
  const { live } = useAirline();
  const { control } = form;
  const brand = cardBrand(useWatch({ control, name: 'number' }));
  const rulesFor = (field: keyof CardProblems) => ({
    validate: (_: string, card: TypedCard) => {
      const problem = parseCard(card, Date.now()).problems?.[field];
      if (!problem) return true;
      return problem === 'expired' ? t('cardExpired') : t(`${field}_${problem}`);
    },
  });
  const shared = { control, inputMode: 'numeric', autoCorrect: false, onSubmitEditing: onSubmit } as const;
  return (
    <Card>
      <FormField
        {...shared}
        name="number"
        label={t('cardNumber')}
        icon={CreditCard}
        autoComplete="cc-number"
        maxLength={40}
        format={formatCardNumber}
        rules={rulesFor('number')}
        trailing={
          brand && (
            <Text variant="label" tone="muted" numberOfLines={1} style={styles.brand}>
              {brand.name}
            </Text>
          )
        }
      />
      <Row gap="md" align="flex-start" wrap>
        <View style={styles.half}>
          <FormField
            {...shared}
            name="expiry"
            label={t('expiry')}
            placeholder={t('expiryFormat')}
            autoComplete="cc-exp"
            maxLength={10}
            format={withSlash}
            rules={rulesFor('expiry')}
          />
        </View>
        <View style={styles.half}>
          <FormField
            {...shared}
            name="securityCode"
            label={t('securityCode')}
            placeholder={t('digits', { digits: brand?.securityCodeLength ?? 3 })}
            autoComplete="cc-csc"
            maxLength={6}
            rules={rulesFor('securityCode')}
          />
        </View>
      </Row>
      <FormField
        {...shared}
        inputMode="text"
        name="holderName"
        label={t('holderName')}
        autoComplete="cc-name"
        autoCapitalize="words"
        maxLength={100}
      />
      {!live && <Notice icon={FlaskConical} title={t('testTitle')} message={t('testCards')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 115 },
  brand: { maxWidth: '28%' },
});
