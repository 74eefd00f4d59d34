import type { ReactNode } from 'react';
import { Linking, Platform, Share, View } from 'react-native';
import { Button, FormCard, Notice, Text } from '@/components/common';
import { useToast } from '@/hooks';

function listSubscriptionLinks(
  feedUrl: string,
): { label: string; url: string }[] {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  const googleLink = {
    label: 'Add to Google Calendar',
    url: `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`,
  };
  // Android has no built-in handler for webcal links.
  return Platform.OS === 'android'
    ? [googleLink]
    : [{ label: 'Add to my calendar app', url: webcalUrl }, googleLink];
}

export function CalendarLinkCard({ url }: { url: string }): ReactNode {
  const { showToast } = useToast();
  const isBrowser = Platform.OS === 'web';

  function suggestManualCopy(): void {
    showToast('That did not work here. Select the link and copy it.');
  }

  async function shareLink(): Promise<void> {
    if (isBrowser) {
      await navigator.clipboard.writeText(url);
      showToast('Link copied');
    } else {
      await Share.share({ message: url });
    }
  }

  return (
    <FormCard title="Your link is ready">
      <View className="rounded-lg bg-inset p-3">
        <Text variant="caption" selectable>
          {url}
        </Text>
      </View>
      <View className="gap-2">
        {listSubscriptionLinks(url).map((link, index) => (
          <Button
            key={link.label}
            label={link.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() =>
              void Linking.openURL(link.url).catch(suggestManualCopy)
            }
          />
        ))}
        <Button
          label={isBrowser ? 'Copy link' : 'Share link'}
          icon={isBrowser ? 'copy' : 'share'}
          variant="secondary"
          onPress={() => void shareLink().catch(suggestManualCopy)}
        />
      </View>
      <Notice
        tone="warning"
        icon="lock"
        message="Anyone with this link can see your shifts. We show it only this once."
      />
    </FormCard>
  );
}
