import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../functions/common/time';
import { SessionRow } from '../../components/live/SessionRow';
import { useCurrentTime } from '../../hooks/time';
import { spacing } from '../../theme';

export function LiveSessionList({ sessions }) {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  if (sessions.length === 0) return null;

  return (
    <View style={styles.list}>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          now={now}
          onPress={() => navigation.navigate('Session', { sessionId: session.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
