import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { api, unwrap, useErrorMessage } from '@/data';
import { files } from '@/platform/files';
import { ListRow, toast, useTheme } from '@/ui';
import { useStrings } from './strings';

export function DownloadRow(): ReactNode {
  const t = useStrings();
  const { colors } = useTheme();
  const messageOf = useErrorMessage();
  const download = useMutation({
    async mutationFn() {
      const data = await unwrap(api.GET('/v1/profile/data'));
      const content = new TextEncoder().encode(JSON.stringify(data, null, 2)).buffer;
      await files.hand({ name: `${t('dataFile')}.json`, type: 'application/json', content });
    },
    onError: (error) => toast(messageOf(error), 'bad'),
  });
  return (
    <ListRow
      icon={Download}
      title={t('downloadData')}
      trailing={download.isPending && <ActivityIndicator aria-hidden color={colors.muted} />}
      onPress={() => download.isPending || download.mutate()}
    />
  );
}
