import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAirline } from '@/data';
import { Button, Notice, Row } from '@/ui';
import { useStrings } from './strings';

export function ContactNote({ message }: { message?: string }): ReactNode {
  const t = useStrings();
  const { phone, email } = useAirline().brand.contact;
  return (
    <Notice icon={Headset} title={t('contactUs')} message={message ?? t('contactMessage')}>
      <Row wrap gap="none" style={{ marginLeft: -12, marginBottom: -8 }}>
        <Button
          compact
          variant="plain"
          label={t('call', { phone })}
          onPress={() => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`)}
        />
        <Button
          compact
          variant="plain"
          label={t('email')}
          onPress={() => Linking.openURL(`mailto:${email}`)}
        />
      </Row>
    </Notice>
  );
}
