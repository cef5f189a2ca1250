import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import type { ComponentProps, ReactNode } from 'react';
import { useErrorMessage, useSession } from '@/data';
import { files } from '@/platform/files';
import { Button, toast } from '@/ui';
import type { Download } from './downloads';

type Look = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant' | 'compact'>;

/** The server makes the file, so it needs a connection and a live sign-in. */
export function DownloadButton({ download, ...look }: Look & { download: Download }): ReactNode {
  const active = useSession() === 'active';
  const messageFor = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ name, type, fetch }: Download) => files.hand({ name, type, content: await fetch() }),
    onError: (error) => toast(messageFor(error), 'bad'),
  });
  return (
    <Button
      variant="secondary"
      icon={Printer}
      {...look}
      disabled={!active}
      loading={isPending}
      onPress={() => mutate(download)}
    />
  );
}
