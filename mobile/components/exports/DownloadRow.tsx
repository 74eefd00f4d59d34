import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { MenuRow, type IconName, type Tone } from '@/components/common';
import { useDownload } from '@/hooks';
import type { ApiInput } from '@/services/apiClient';

interface DownloadRowProps<E extends Endpoint> {
  endpoint: E;
  input: ApiInput<NoInfer<E>>;
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
}

export function DownloadRow<E extends Endpoint>({
  endpoint,
  input,
  subtitle,
  ...rowProps
}: DownloadRowProps<E>): ReactNode {
  const { download, isPending } = useDownload(endpoint);

  function startDownload(): void {
    if (!isPending) download(input);
  }

  return (
    <MenuRow
      {...rowProps}
      subtitle={isPending ? 'Preparing the file…' : subtitle}
      trailing={isPending && <ActivityIndicator aria-label="Downloading" />}
      actionIcon="download"
      onPress={startDownload}
    />
  );
}
