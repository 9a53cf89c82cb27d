import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Linking } from 'react-native';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { NOTIFICATION_SYMBOLS } from '../../components/notifications/NotificationAvatar';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsPushDenied } from '../../hooks/notifications/useIsPushDenied';
import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';

const MUTABLE_TYPES = [
  { type: 'love', title: 'Loves', subtitle: 'Someone loves your post' },
  { type: 'comment', title: 'Comments', subtitle: 'Someone comments on your post' },
  { type: 'follow', title: 'New followers', subtitle: 'Someone starts following you' },
  { type: 'subscriber', title: 'New subscribers', subtitle: 'Someone subscribes to you' },
  { type: 'live', title: 'Live now', subtitle: 'Someone you follow goes live' },
];

export function NotificationPreferencesScreen() {
  const preferencesQuery = usePreferences('notifications');
  const preferencesMutation = useSavePreferences('notifications');
  const isPushDenied = useIsPushDenied();
  const mutedTypes = preferencesQuery.data?.mutedTypes ?? [];

  function setTypeEnabled(type, isEnabled) {
    const otherTypes = mutedTypes.filter((mutedType) => mutedType !== type);
    preferencesMutation.mutate({ mutedTypes: isEnabled ? otherTypes : [...otherTypes, type] });
  }

  return (
    <ScreenLayout title="Notifications" isScrollable>
      {isPushDenied && (
        <ListRow
          icon={BellOff}
          tone="credit"
          title="Alerts are off on this phone"
          subtitle="Open Settings to get them when Fondly is closed."
          onPress={() => Linking.openSettings()}
        />
      )}
      <QueryView
        query={preferencesQuery}
        skeleton={<CardsSkeleton heights={MUTABLE_TYPES.map(() => 64)} />}
      >
        {() => (
          <Section title="Tell me about">
            {MUTABLE_TYPES.map(({ type, ...textProps }) => (
              <SwitchRow
                key={type}
                {...NOTIFICATION_SYMBOLS[type]}
                {...textProps}
                value={!mutedTypes.includes(type)}
                onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
              />
            ))}
            <Notice
              icon={ShieldCheck}
              message="You’ll always hear about payouts, billing and decisions on your account."
            />
          </Section>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
