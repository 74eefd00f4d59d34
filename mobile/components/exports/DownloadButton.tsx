import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/common';
import { useDownload } from '@/hooks';
import type { ApiInput } from '@/services/apiClient';

interface DownloadButtonProps<E extends Endpoint> extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'loading'
> {
  endpoint: E;
  input: ApiInput<NoInfer<E>>;
}

export function DownloadButton<E extends Endpoint>({
  endpoint,
  input,
  ...buttonProps
}: DownloadButtonProps<E>): ReactNode {
  const { download, isPending } = useDownload(endpoint);
  return (
    <Button
      icon="download"
      variant="tinted"
      {...buttonProps}
      loading={isPending}
      onPress={() => download(input)}
    />
  );
}
