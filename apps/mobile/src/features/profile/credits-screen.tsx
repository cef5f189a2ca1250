import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAirline } from '@/data';
import { Lead } from '@/features/account';
import { Icon, List, ListRow, Screen } from '@/ui';
import { useStrings } from './strings';

export function CreditsScreen(): ReactNode {
  const t = useStrings();
  const { brand, statusCredit } = useAirline();
  const sources = [
    ...(statusCredit ? [{ ...statusCredit, use: t('statusCredit') }] : []),
    {
      text: 'Open Travel Data',
      url: 'https://github.com/opentraveldata/opentraveldata',
      use: t('airportCredit'),
    },
    { text: 'Natural Earth', url: 'https://www.naturalearthdata.com', use: t('mapCredit') },
    { text: 'Lucide', url: 'https://lucide.dev', use: t('iconCredit') },
  ];
  return (
    <Screen title={t('credits')} back="/profile">
      <Lead text={t('creditsLead', { brand: brand.name })} />
      <List>
        {sources.map(({ text, url, use }) => (
          <ListRow
            key={url}
            title={text}
            subtitle={use}
            trailing={<Icon icon={ExternalLink} tone="muted" size={18} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </List>
    </Screen>
  );
}
